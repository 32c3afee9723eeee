import type { UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

import { useAmountMask } from '@/components/AmountText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { ListSection } from '@/components/ListSection';
import { QueryContent } from '@/components/QueryContent';
import { StaleBanner } from '@/components/StaleBanner';
import { SupportingText } from '@/components/Text';
import type { Invoice, Line } from '@/data/api/schema';
import { summarizeYears } from '@/domain/invoices/periods';
import { t } from '@/i18n';
import { formatJod } from '@/i18n/quantities';
import { AmountDueActions } from './AmountDueActions';
import { BilledLineChips } from './BilledLineChips';
import { InvoiceChart } from './InvoiceChart';
import { InvoiceRow } from './InvoiceRow';
import { OverviewSkeleton } from './skeletons';

export function InvoiceOverview({ line, query }: { line: Line; query: UseQueryResult<Invoice[]> }) {
  return (
    <>
      <StaleBanner query={query} />
      <BilledLineChips selectedLineId={line.id} />
      <QueryContent query={query} skeleton={<OverviewSkeleton />}>
        {invoices => <InvoiceSections key={line.id} line={line} invoices={invoices} />}
      </QueryContent>
    </>
  );
}

function InvoiceSections({ line, invoices }: { line: Line; invoices: Invoice[] }) {
  const maskAmounts = useAmountMask();
  const [latestInvoice] = invoices;
  if (!latestInvoice) {
    return (
      <EmptyState
        icon={ReceiptText}
        tone="info"
        title={t('bills.emptyTitle')}
        message={t('bills.emptyMessage')}
      >
        <Button label={t('bills.viewPlan')} onPress={() => router.push('/line')} />
      </EmptyState>
    );
  }
  return (
    <>
      <InvoiceChart line={line} invoices={invoices} lastMonth={latestInvoice.month} />
      <AmountDueActions line={line} invoices={invoices} />
      {summarizeYears(invoices).map(year => (
        <ListSection
          key={year.period}
          title={year.period}
          trailing={
            <SupportingText weight="medium">
              {maskAmounts(formatJod(year.totalFils))}
            </SupportingText>
          }
        >
          {year.invoices.map(invoice => (
            <InvoiceRow key={invoice.id} invoice={invoice} />
          ))}
        </ListSection>
      ))}
    </>
  );
}
