import { AmountText } from '@/components/AmountText';
import { ListItem } from '@/components/ListItem';
import { ListSection } from '@/components/ListSection';
import type { InvoiceItem } from '@/data/api/schema';
import { Column } from '@/design-system/layout';
import { sumField } from '@/domain/invoices/amounts';
import { t } from '@/i18n';
import { CATEGORY_STYLES, groupByCategory } from '../categories';
import { CategoryRow, CHEVRON_INSET } from './CategoryRow';
import { StackedBar } from './StackedBar';

export function ChargesSection({ items }: { items: InvoiceItem[] }) {
  const groups = groupByCategory(items);
  const chargeGroups = groups.filter(group => group.category !== 'taxes');
  const taxGroup = groups.find(group => group.category === 'taxes');
  const segments = groups.map(({ category, totalFils }) => {
    const { tone, opacity } = CATEGORY_STYLES[category];
    return { value: totalFils, color: tone, opacity };
  });
  return (
    <ListSection title={t('bills.invoice.charges')}>
      {groups.length > 0 && (
        <Column style={{ padding: 16 }}>
          <StackedBar segments={segments} />
        </Column>
      )}
      {chargeGroups.map(group => (
        <CategoryRow key={group.category} group={group} />
      ))}
      {taxGroup && chargeGroups.length > 1 && (
        <ListItem
          title={t('bills.invoice.subtotal')}
          titleColor="onSurfaceVariant"
          trailing={
            <AmountText
              fils={sumField(chargeGroups, 'totalFils')}
              weight="medium"
              color="onSurfaceVariant"
              style={{ marginEnd: CHEVRON_INSET }}
            />
          }
        />
      )}
      {taxGroup && <CategoryRow group={taxGroup} />}
      <ListItem
        title={t('bills.invoice.total')}
        trailing={
          <AmountText
            variant="title"
            fils={sumField(groups, 'totalFils')}
            style={{ marginEnd: CHEVRON_INSET }}
          />
        }
      />
    </ListSection>
  );
}
