import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { ChipBar } from '@/components/ChipBar';
import { LinkButton } from '@/components/LinkButton';
import { SectionHeading } from '@/components/ListSection';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import { Row } from '@/design-system/layout';
import { localizeText, t } from '@/i18n';
import type { StoreLocator } from '../hooks/useStoreLocator';
import { FacilityChips } from './FacilityChips';
import { getDefaultVisitTime, VisitTimePicker } from './VisitTimePicker';

interface FilterSheetProps {
  locator: StoreLocator;
  onClose: () => void;
}

/** Each change applies at once, so that the button shows how many stores are left. */
export function FilterSheet({ locator, onClose }: FilterSheetProps) {
  const { filters, updateFilters, clearFilters, results, cities, now } = locator;
  const { openAt } = filters;
  const openAtBySegment = {
    anyTime: undefined,
    now: 'now',
    later: getDefaultVisitTime(now),
  } as const;
  const count = results.matches.length;
  return (
    <Sheet
      title={t('stores.filters.title')}
      titleTrailing={<LinkButton label={t('stores.filters.clear')} onPress={clearFilters} />}
      onClose={onClose}
    >
      <SectionHeading title={t('stores.filters.facilities')} />
      <Row wrap gap={8}>
        <FacilityChips locator={locator} hasIcons />
      </Row>

      <SectionHeading title={t('stores.filters.when')} />
      <SegmentedControl
        segments={(['anyTime', 'now', 'later'] as const).map(value => ({
          value,
          label: t(`stores.filters.${value}`),
        }))}
        value={typeof openAt === 'object' ? 'later' : (openAt ?? 'anyTime')}
        onChange={segment => updateFilters({ openAt: openAtBySegment[segment] })}
      />
      {typeof openAt === 'object' && (
        <VisitTimePicker
          value={openAt}
          now={now}
          onChange={visitTime => updateFilters({ openAt: visitTime })}
        />
      )}

      <SectionHeading title={t('stores.filters.city')} />
      <ChipBar>
        {[undefined, ...cities].map(city => (
          <Chip
            key={city?.en ?? ''}
            role="radio"
            label={city ? localizeText(city) : t('stores.filters.allCities')}
            isSelected={filters.city === city?.en}
            onPress={() => updateFilters({ city: city?.en })}
          />
        ))}
      </ChipBar>

      <Button
        variant={count > 0 ? 'primary' : 'secondary'}
        label={
          count > 0
            ? t('stores.filters.showResults', { stores: t('stores.count', { count }) })
            : t('stores.noMatchTitle')
        }
        onPress={onClose}
      />
    </Sheet>
  );
}
