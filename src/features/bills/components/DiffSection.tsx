import Equal from 'lucide-react-native/icons/equal';

import { AmountText, useAmountMask } from '@/components/AmountText';
import { Banner } from '@/components/Banner';
import { ListItem } from '@/components/ListItem';
import { ListSection } from '@/components/ListSection';
import { TintedIcon } from '@/components/TintedIcon';
import type { InvoiceDiff } from '@/data/api/schema';
import { formatFils } from '@/domain/money/amount';
import { isolateLtr } from '@/domain/text/bidi';
import { localizeText, t } from '@/i18n';
import { formatWithPattern } from '@/i18n/dates';
import { CATEGORY_STYLES } from '../categories';
import { getTrend, TREND_TONES } from '../invoiceLabels';

export function DiffSection({ diff }: { diff: InvoiceDiff }) {
  const maskAmounts = useAmountMask();
  const month = formatWithPattern(diff.previousMonth, 'MMMM');
  if (diff.changes.length === 0) {
    return <Banner tone="neutral" icon={Equal} message={t('bills.invoice.unchanged', { month })} />;
  }
  const title = t(`bills.invoice.diff.${getTrend(diff.differenceFils)}`, {
    amount: formatFils(Math.abs(diff.differenceFils)),
    month,
  });
  return (
    <ListSection title={maskAmounts(title)}>
      {diff.changes.map(({ code, category, label, kind, previousFils, differenceFils }) => {
        const { icon, tone } = CATEGORY_STYLES[category];
        const amount = isolateLtr(maskAmounts(formatFils(previousFils)));
        return (
          <ListItem
            key={code}
            leading={<TintedIcon icon={icon} tone={tone} />}
            title={localizeText(label)}
            subtitle={t(`bills.invoice.changes.${kind}`, { amount })}
            trailing={
              <AmountText
                isSigned
                fils={differenceFils}
                color={TREND_TONES[getTrend(differenceFils)]}
              />
            }
          />
        );
      })}
    </ListSection>
  );
}
