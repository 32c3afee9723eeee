import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';

import { AmountText } from '@/components/AmountText';
import { Icon } from '@/components/Icon';
import { ListItem } from '@/components/ListItem';
import { SupportingText } from '@/components/Text';
import { Column, Row } from '@/design-system/layout';
import { localizeText, t } from '@/i18n';
import { CATEGORY_STYLES, type CategoryGroup } from '../categories';
import { BAR_HEIGHT, StackedBar } from './StackedBar';

const CHEVRON_SIZE = 18;
const CHEVRON_GAP = 6;

/** Aligns an amount that has no chevron with those that have one. */
export const CHEVRON_INSET = CHEVRON_SIZE + CHEVRON_GAP;

/** A category's total, which expands to its items. */
export function CategoryRow({ group: { category, items, totalFils } }: { group: CategoryGroup }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const { tone, opacity } = CATEGORY_STYLES[category];
  return (
    <>
      <ListItem
        aria-expanded={isExpanded}
        leading={<StackedBar width={BAR_HEIGHT} segments={[{ value: 1, color: tone, opacity }]} />}
        title={t(`bills.invoice.categories.${category}`)}
        trailing={
          <Row gap={CHEVRON_GAP}>
            <AmountText fils={totalFils} color={totalFils < 0 ? 'primary' : undefined} />
            <Icon
              icon={isExpanded ? ChevronUp : ChevronDown}
              size={CHEVRON_SIZE}
              color="onSurfaceVariant"
            />
          </Row>
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <Column
          gap={8}
          style={{ paddingStart: 38, paddingEnd: 16 + CHEVRON_INSET, paddingBottom: 14 }}
        >
          {items.map(({ label, amountFils }, index) => (
            <Row key={index} accessible gap={12}>
              <Column flex={1} align="flex-start">
                <SupportingText>{localizeText(label)}</SupportingText>
              </Column>
              <AmountText
                variant="footnote"
                weight="medium"
                color="onSurfaceVariant"
                fils={amountFils}
              />
            </Row>
          ))}
        </Column>
      )}
    </>
  );
}
