import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { RequestErrorBanner } from '@/components/Banner';
import { IllustratedMessage } from '@/components/EmptyState';
import { describeNumber } from '@/components/lines/lineLabels';
import { ListSection } from '@/components/ListSection';
import { ScreenLayout } from '@/components/ScreenLayout';
import { Spinner } from '@/components/Spinner';
import { ReferenceRow } from '@/components/transactions/ReferenceRow';
import { useAnnouncement } from '@/components/useAnnouncement';
import { ValueRow } from '@/components/ValueRow';
import { useLines } from '@/data/queries/home';
import type { Tone } from '@/design-system/colors';
import { Column } from '@/design-system/layout';
import { t } from '@/i18n';
import { formatJod } from '@/i18n/quantities';

export interface PaymentSummary {
  amountFils: number;
  feeFils?: number;
  targetMsisdn: string;
  reference?: string;
}

interface ResultLayoutProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  message: string;
  payment: PaymentSummary;
  isBusy?: boolean;
  error?: unknown;
  /** The buttons. */
  children: ReactNode;
}

/** The screen of every result other than success. */
export function ResultLayout({
  payment,
  isBusy,
  error,
  children,
  ...messageProps
}: ResultLayoutProps) {
  const lines = useLines();
  useAnnouncement(messageProps.title);
  return (
    <ScreenLayout footer={children}>
      <Column justify="center" gap={20} style={{ flexGrow: 1 }}>
        <IllustratedMessage {...messageProps} />
        {isBusy && <Spinner />}
        <ListSection>
          <ValueRow
            label={t('transactions.amount')}
            value={formatJod(payment.amountFils + (payment.feeFils ?? 0))}
          />
          <ValueRow
            label={t('checkout.target')}
            value={describeNumber(payment.targetMsisdn, lines)}
          />
          {payment.reference !== undefined && <ReferenceRow reference={payment.reference} />}
        </ListSection>
        <RequestErrorBanner error={error} />
      </Column>
    </ScreenLayout>
  );
}
