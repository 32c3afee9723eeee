import FileText from 'lucide-react-native/icons/file-text';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import { useState } from 'react';

import { DisclosureIcon, Icon } from '@/components/Icon';
import { ListItem } from '@/components/ListItem';
import { ListSection } from '@/components/ListSection';
import { Spinner } from '@/components/Spinner';
import type { Invoice } from '@/data/api/schema';
import { ReportProblemSheet } from '@/features/history';
import { t } from '@/i18n';
import { formatMonth } from '@/i18n/dates';

interface InvoiceActionsProps {
  invoice: Invoice;
  isSharing: boolean;
  onShare: () => void;
}

export function InvoiceActions({ invoice, isSharing, onShare }: InvoiceActionsProps) {
  const [isReporting, setIsReporting] = useState(false);
  return (
    <>
      <ListSection>
        <ListItem
          leading={<Icon icon={FileText} color="primary" />}
          title={t(invoice.hasPdf ? 'bills.invoice.pdf' : 'bills.invoice.summaryPdf')}
          trailing={isSharing ? <Spinner /> : <DisclosureIcon />}
          onPress={onShare}
        />
        <ListItem
          leading={<Icon icon={LifeBuoy} color="primary" />}
          title={t('history.report.title')}
          trailing={<DisclosureIcon />}
          onPress={() => setIsReporting(true)}
        />
      </ListSection>
      {isReporting && (
        <ReportProblemSheet
          reference={invoice.number}
          summary={t('transactions.monthInvoice', { month: formatMonth(invoice.month) })}
          onClose={() => setIsReporting(false)}
        />
      )}
    </>
  );
}
