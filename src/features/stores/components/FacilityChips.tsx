import { Chip } from '@/components/Chip';
import { t } from '@/i18n';
import { FACILITIES } from '../facilities';
import type { StoreLocator } from '../hooks/useStoreLocator';
import { toggleItem } from '../toggleItem';

export function FacilityChips({
  locator,
  hasIcons,
}: {
  locator: StoreLocator;
  hasIcons?: boolean;
}) {
  const { facilities } = locator.filters;
  return FACILITIES.map(({ key, icon }) => (
    <Chip
      key={key}
      role="checkbox"
      icon={hasIcons ? icon : undefined}
      label={t(`stores.facilities.${key}`)}
      isSelected={facilities.includes(key)}
      onPress={() => locator.updateFilters({ facilities: toggleItem(facilities, key) })}
    />
  ));
}
