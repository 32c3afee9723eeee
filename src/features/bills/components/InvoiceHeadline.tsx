import { MainAmount } from '@/components/AmountText';
import { getLineName } from '@/components/lines/lineLabels';
import { StatusTag } from '@/components/StatusTag';
import { SupportingText } from '@/components/Text';
import type { Invoice, Line } from '@/data/api/schema';
import { Column } from '@/design-system/layout';
import { joinParts } from '@/domain/text/bidi';
import { describeDeadline, describeInvoiceStatus, formatPeriod } from '../invoiceLabels';

export function InvoiceHeadline({ invoice, line }: { invoice: Invoice; line: Line | undefined }) {
  const { label, tone } = describeInvoiceStatus(invoice);
  return (
    <Column align="center" gap={4} style={{ paddingVertical: 8 }}>
      <StatusTag
        tone={tone}
        label={joinParts(invoice.status !== 'paid' && label, describeDeadline(invoice))}
      />
      <MainAmount fils={invoice.amountFils} />
      <SupportingText isCentered>
        {joinParts(line && getLineName(line), formatPeriod(invoice))}
      </SupportingText>
    </Column>
  );
}
