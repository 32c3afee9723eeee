import { useAmountMask } from '@/components/AmountText';
import { SectionHeading } from '@/components/ListSection';
import { SupportingText } from '@/components/Text';
import type { MonthTotal } from '@/data/api/schema';
import { Column } from '@/design-system/layout';
import { CARD_GAP } from '@/design-system/metrics';
import { formatMonth } from '@/i18n/dates';
import { describeMonthTotal } from '../monthLabels';

export function MonthHeading({ month, total }: { month: string; total: MonthTotal | undefined }) {
  const maskAmounts = useAmountMask();
  return (
    <Column style={{ paddingTop: CARD_GAP, paddingBottom: 8 }}>
      <SectionHeading
        title={formatMonth(month)}
        trailing={
          total && (
            <SupportingText weight="medium">
              {maskAmounts(describeMonthTotal(total))}
            </SupportingText>
          )
        }
      />
    </Column>
  );
}
