import { router, useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Search from 'lucide-react-native/icons/search';

import { ScreenLayout } from '@/components/ScreenLayout';
import { SegmentedControl } from '@/components/SegmentedControl';
import { TitleBar } from '@/components/TitleBar';
import { ToolbarButton } from '@/components/ToolbarButton';
import { useInvoicesQuery } from '@/data/queries/invoices';
import { t } from '@/i18n';
import { useRouteLine } from '@/navigation/useRouteLine';
import { InvoiceOverview } from '../components/InvoiceOverview';
import { PaymentHistory } from '../components/PaymentHistory';

export function BillsTabScreen() {
  return <BillsView titleKind="tab" />;
}

export function BillsScreen() {
  return <BillsView titleKind="back" />;
}

/** The active line's invoices. The route's `tab=payments` shows its payment history. */
function BillsView({ titleKind }: { titleKind: 'tab' | 'back' }) {
  const line = useRouteLine();
  const params = useLocalSearchParams<{ tab?: string }>();
  const tab = params.tab === 'payments' ? 'payments' : 'invoices';
  const invoicesQuery = useInvoicesQuery(line?.id);
  if (!line) return null;

  return (
    <ScreenLayout
      header={
        <>
          <TitleBar
            kind={titleKind}
            title={t('bills.title')}
            actions={
              <>
                <ToolbarButton
                  icon={Search}
                  label={t('bills.search')}
                  onPress={() => router.push(`/transactions?lineId=${line.id}&search=`)}
                />
                <ToolbarButton
                  icon={Download}
                  label={t('history.statement.open')}
                  onPress={() => router.push(`/transactions?lineId=${line.id}&sheet=statement`)}
                />
              </>
            }
          />
          <SegmentedControl
            segments={[
              { value: 'invoices', label: t('bills.tabs.invoices') },
              { value: 'payments', label: t('bills.tabs.payments') },
            ]}
            value={tab}
            onChange={nextTab => router.setParams({ tab: nextTab })}
          />
        </>
      }
      hasOwnScroll={tab === 'payments'}
      onRefresh={invoicesQuery.refetch}
    >
      {tab === 'payments' ? (
        <PaymentHistory lineId={line.id} />
      ) : (
        <InvoiceOverview line={line} query={invoicesQuery} />
      )}
    </ScreenLayout>
  );
}
