import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Star from 'lucide-react-native/icons/star';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';

import { Chip } from '@/components/Chip';
import { ChipBar } from '@/components/ChipBar';
import { SearchInput } from '@/components/SearchInput';
import { localizeText, t } from '@/i18n';
import { useFavoriteStoreIds } from '../favorites';
import type { StoreLocator } from '../hooks/useStoreLocator';
import { formatVisitTime } from '../storeLabels';
import { FacilityChips } from './FacilityChips';
import { FilterSheet } from './FilterSheet';

interface StoreSearchInputProps {
  locator: StoreLocator;
  onFocus?: () => void;
  onSubmitEditing?: () => void;
}

export function StoreSearchInput({ locator, ...inputProps }: StoreSearchInputProps) {
  return (
    <SearchInput
      {...inputProps}
      placeholder={t('stores.searchPlaceholder')}
      value={locator.filters.query}
      onChangeText={query => locator.updateFilters({ query })}
    />
  );
}

export function FilterBar({ locator }: { locator: StoreLocator }) {
  const { filters, updateFilters, cities, now } = locator;
  const { openAt, isFavoritesOnly } = filters;
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasFavorites = useFavoriteStoreIds().length > 0;
  const city = cities.find(({ en }) => en === filters.city);
  const filterCount = [openAt, city, ...filters.facilities].filter(Boolean).length;
  return (
    <>
      <ChipBar>
        <Chip
          icon={SlidersHorizontal}
          label={t(filterCount > 0 ? 'stores.filters.titleWithCount' : 'stores.filters.title', {
            filterCount,
          })}
          onPress={() => setIsSheetOpen(true)}
        />
        <Chip
          role="checkbox"
          label={
            typeof openAt === 'object' ? formatVisitTime(openAt, now) : t('stores.status.openNow')
          }
          isSelected={openAt !== undefined}
          trailingIcon={typeof openAt === 'object' ? X : undefined}
          onPress={() => updateFilters({ openAt: openAt ? undefined : 'now' })}
        />
        {city && (
          <Chip
            role="checkbox"
            label={localizeText(city)}
            isSelected
            trailingIcon={X}
            onPress={() => updateFilters({ city: undefined })}
          />
        )}
        {(hasFavorites || isFavoritesOnly) && (
          <Chip
            role="checkbox"
            icon={Star}
            label={t('stores.filters.favorites')}
            isSelected={isFavoritesOnly}
            onPress={() => updateFilters({ isFavoritesOnly: !isFavoritesOnly })}
          />
        )}
        <FacilityChips locator={locator} />
      </ChipBar>
      {isSheetOpen && <FilterSheet locator={locator} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
