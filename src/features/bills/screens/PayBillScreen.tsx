import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryContent } from '@/components/QueryContent';
import { ScreenLayout } from '@/components/ScreenLayout';
import { TitleBar } from '@/components/TitleBar';
import { useActiveLine } from '@/data/activeLine';
import { useHomeQuery } from '@/data/queries/home';
import { useInvoicesQuery } from '@/data/queries/invoices';
import { sumPayableFils } from '@/domain/invoices/amounts';
import { isBilled } from '@/domain/lines/lineType';
import { OpenAttemptsBanner } from '@/features/checkout';
import { t } from '@/i18n';
import { navigateBack } from '@/navigation/stack';
import { PayBillForm } from '../components/PayBillForm';
import { AmountSkeleton } from '../components/skeletons';

/**
 * Pays the amount due of the route's `lineId` or of the active line, which it leaves unchanged.
 * `invoiceId` narrows it to one invoice, and `mode=part` starts with a part payment.
 */
export function PayBillScreen() {
  const params = useLocalSearchParams<{ lineId?: string; invoiceId?: string; mode?: string }>();
  const homeQuery = useHomeQuery();
  const activeLine = useActiveLine();
  const { invoiceId } = params;
  const lineId = params.lineId ?? activeLine?.id;
  const line = homeQuery.data?.lines.find(({ id, type }) => id === lineId && isBilled(type));
  const invoicesQuery = useInvoicesQuery(line?.id);

  const openInvoices = (invoicesQuery.data ?? []).filter(
    invoice => invoice.remainingFils > 0 && (!invoiceId || invoice.id === invoiceId),
  );
  const debtFils = line && !invoiceId ? line.deferredDebtFils : 0;
  const payableFils = sumPayableFils(openInvoices) + debtFils;

  if (line && invoicesQuery.data && payableFils > 0) {
    return (
      <PayBillForm
        target={{ line, invoiceId, openInvoices, debtFils, payableFils }}
        initialMode={params.mode === 'part' ? 'part' : 'full'}
      />
    );
  }
  return (
    <ScreenLayout header={<TitleBar kind="close" title={t('bills.form.title')} />}>
      <OpenAttemptsBanner />
      <QueryContent<unknown> query={line ? invoicesQuery : homeQuery} skeleton={<AmountSkeleton />}>
        {() =>
          line ? <NothingPayableState isPending={openInvoices.length > 0} /> : <NotBilledState />
        }
      </QueryContent>
    </ScreenLayout>
  );
}

function NothingPayableState({ isPending }: { isPending: boolean }) {
  return (
    <EmptyState
      icon={isPending ? Hourglass : CircleCheck}
      tone={isPending ? 'warning' : 'primary'}
      title={t(isPending ? 'bills.paymentPending' : 'bills.form.nothingDueTitle')}
      message={t(isPending ? 'bills.form.pendingMessage' : 'bills.form.nothingDueMessage')}
    >
      <Button label={t('common.done')} onPress={navigateBack} />
    </EmptyState>
  );
}

function NotBilledState() {
  return (
    <EmptyState
      icon={ReceiptText}
      tone="info"
      title={t('bills.form.notBilledTitle')}
      message={t('bills.form.notBilledMessage')}
    >
      <Button label={t('bills.form.chooseLine')} onPress={() => router.replace('/lines')} />
    </EmptyState>
  );
}
