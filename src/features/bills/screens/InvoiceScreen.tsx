import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Share from 'lucide-react-native/icons/share';

import { ErrorState } from '@/components/ErrorState';
import { ListSection } from '@/components/ListSection';
import { ScreenLayout } from '@/components/ScreenLayout';
import { StaleBanner } from '@/components/StaleBanner';
import { TitleBar } from '@/components/TitleBar';
import { ToolbarButton } from '@/components/ToolbarButton';
import { useShareDocument } from '@/components/documents/useShareDocument';
import { ValueRow } from '@/components/ValueRow';
import { getProblem } from '@/data/api/errors';
import type { InvoiceDetail } from '@/data/api/schema';
import { useLines } from '@/data/queries/home';
import { useInvoiceQuery } from '@/data/queries/invoices';
import { isPartPaid, sumPayableFils } from '@/domain/invoices/amounts';
import { t } from '@/i18n';
import { formatMonth } from '@/i18n/dates';
import { AppliedPayments } from '../components/AppliedPayments';
import { ChargesSection } from '../components/ChargesSection';
import { DiffSection } from '../components/DiffSection';
import { InvoiceActions } from '../components/InvoiceActions';
import { InvoiceHeadline } from '../components/InvoiceHeadline';
import { InvoiceNotFound } from '../components/InvoiceNotFound';
import { InvoicePayButtons } from '../components/InvoicePayButtons';
import { PaymentProgress } from '../components/PaymentProgress';
import { PendingPaymentBanner } from '../components/PendingPaymentBanner';
import { AmountSkeleton } from '../components/skeletons';
import { loadInvoiceDocument } from '../invoiceDocument';
import { listInvoiceFacts } from '../invoiceFacts';

export function InvoiceScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useInvoiceQuery(id);
  // A cached copy is withheld once its line is no longer linked.
  if (getProblem(query.error)?.code === 'not_found') return <InvoiceNotFound />;
  if (query.data) return <LoadedInvoice detail={query.data} query={query} />;
  return (
    <ScreenLayout header={<TitleBar title={t('bills.invoice.title')} />}>
      {query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} />
      ) : (
        <AmountSkeleton />
      )}
    </ScreenLayout>
  );
}

function LoadedInvoice({ detail, query }: { detail: InvoiceDetail; query: UseQueryResult }) {
  const { invoice, items, payments, diff } = detail;
  const line = useLines().find(candidate => candidate.id === invoice.lineId);
  const { shareDocument, isSharing } = useShareDocument(() => loadInvoiceDocument(detail, line));
  const payableFils = sumPayableFils([invoice]);
  return (
    <ScreenLayout
      header={
        <TitleBar
          title={formatMonth(invoice.month)}
          actions={
            <ToolbarButton icon={Share} label={t('bills.invoice.share')} onPress={shareDocument} />
          }
        />
      }
      footer={payableFils > 0 && <InvoicePayButtons invoice={invoice} payableFils={payableFils} />}
      onRefresh={query.refetch}
    >
      <StaleBanner query={query} />
      <InvoiceHeadline invoice={invoice} line={line} />
      <PendingPaymentBanner pendingFils={invoice.pendingFils} />
      {isPartPaid(invoice) && <PaymentProgress invoice={invoice} />}
      {diff && <DiffSection diff={diff} />}
      <ChargesSection items={items} />
      {payments.length > 0 && <AppliedPayments payments={payments} />}
      <ListSection title={t('bills.invoice.details')}>
        {listInvoiceFacts(invoice, line).map(row => (
          <ValueRow key={row.label} {...row} />
        ))}
      </ListSection>
      <InvoiceActions invoice={invoice} isSharing={isSharing} onShare={shareDocument} />
    </ScreenLayout>
  );
}
