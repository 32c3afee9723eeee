import { router } from 'expo-router';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ComponentProps } from 'react';

import { useAmountMask } from '@/components/AmountText';
import { DisclosureIcon } from '@/components/Icon';
import { ListItem } from '@/components/ListItem';
import { ListSection } from '@/components/ListSection';
import { TintedIcon } from '@/components/TintedIcon';
import {
  getAppliedInvoiceTitle,
  TRANSACTION_ICONS,
} from '@/components/transactions/transactionLabels';
import type { Transaction } from '@/data/api/schema';
import { joinParts } from '@/domain/text/bidi';
import { t } from '@/i18n';
import { formatJod } from '@/i18n/quantities';

interface RelatedLink {
  route: string;
  iconProps: ComponentProps<typeof TintedIcon>;
  title: string;
  subtitle?: string;
}

/** Links to a transaction's invoices, and between a payment and its refund. */
export function RelatedLinks({ transaction }: { transaction: Transaction }) {
  const maskAmounts = useAmountMask();
  const links = [...listInvoiceLinks(transaction), ...listRefundLinks(transaction)];
  if (links.length === 0) return null;
  return (
    <ListSection>
      {links.map(({ route, iconProps, title, subtitle }) => (
        <ListItem
          key={route}
          leading={<TintedIcon {...iconProps} />}
          title={title}
          subtitle={subtitle && maskAmounts(subtitle)}
          trailing={<DisclosureIcon />}
          onPress={() => router.push(route)}
        />
      ))}
    </ListSection>
  );
}

function listInvoiceLinks({ appliedInvoices, invoiceId }: Transaction): RelatedLink[] {
  const iconProps = TRANSACTION_ICONS.bill_payment;
  if (appliedInvoices) {
    return appliedInvoices.map(invoice => ({
      route: `/invoices/${invoice.id}`,
      iconProps,
      title: getAppliedInvoiceTitle(invoice),
      subtitle: joinParts(invoice.number, formatJod(invoice.appliedFils)),
    }));
  }
  // A pending or failed payment names an invoice without having paid it.
  if (!invoiceId) return [];
  return [{ route: `/invoices/${invoiceId}`, iconProps, title: t('history.detail.viewInvoice') }];
}

function listRefundLinks({
  refundTransactionId,
  originalTransactionId,
}: Transaction): RelatedLink[] {
  if (refundTransactionId) {
    const route = `/transactions/${refundTransactionId}`;
    return [{ route, iconProps: TRANSACTION_ICONS.refund, title: t('history.detail.viewRefund') }];
  }
  if (originalTransactionId) {
    const route = `/transactions/${originalTransactionId}`;
    return [{ route, iconProps: { icon: CreditCard }, title: t('history.detail.viewOriginal') }];
  }
  return [];
}
