import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';

import { Chip } from '@/components/Chip';
import { ChipBar } from '@/components/ChipBar';
import { LineAvatar } from '@/components/lines/LineAvatar';
import { getLineName } from '@/components/lines/lineLabels';
import { TintedIcon } from '@/components/TintedIcon';
import { STATUS_ICONS, TRANSACTION_ICONS } from '@/components/transactions/transactionLabels';
import { useLines } from '@/data/queries/home';
import { formatMsisdn } from '@/domain/lines/msisdn';
import { t } from '@/i18n';
import { CATEGORIES, TYPES_BY_CATEGORY } from '../categories';
import type { HistoryFilter } from '../hooks/useHistoryFilter';
import { describePeriod } from '../periodLabels';
import { FilterChip } from './FilterChip';
import { PeriodSheet } from './PeriodSheet';

const STATUSES = ['succeeded', 'pending', 'failed'] as const;

export function FilterBar({ historyFilter }: { historyFilter: HistoryFilter }) {
  const { selection, today, updateSelection } = historyFilter;
  const lines = useLines();
  const [isChoosingPeriod, setIsChoosingPeriod] = useState(false);
  return (
    <ChipBar>
      <Chip
        icon={Calendar}
        label={describePeriod(selection.period)}
        isSelected={selection.period !== 'allTime'}
        onPress={() => setIsChoosingPeriod(true)}
      />
      <FilterChip
        title={t('history.filters.type')}
        unfilteredLabel={t('history.filters.allTypes')}
        options={CATEGORIES.map(category => ({
          value: category,
          title: t(`history.categories.${category}`),
          leading: <TintedIcon size={32} {...TRANSACTION_ICONS[TYPES_BY_CATEGORY[category][0]]} />,
        }))}
        value={selection.category}
        onChange={category => updateSelection({ category })}
      />
      {lines.length > 1 && (
        <FilterChip
          title={t('history.filters.line')}
          unfilteredLabel={t('history.filters.allLines')}
          options={lines.map(line => ({
            value: line.id,
            title: getLineName(line),
            subtitle: formatMsisdn(line.msisdn),
            leading: <LineAvatar size={32} type={line.type} />,
          }))}
          value={selection.lineId}
          onChange={lineId => updateSelection({ lineId })}
        />
      )}
      <FilterChip
        title={t('history.filters.status')}
        unfilteredLabel={t('history.filters.anyStatus')}
        options={STATUSES.map(status => ({
          value: status,
          title: t(`transactions.statuses.${status}`),
          leading: <TintedIcon size={32} {...STATUS_ICONS[status]} />,
        }))}
        value={selection.status}
        onChange={status => updateSelection({ status })}
      />
      {isChoosingPeriod && (
        <PeriodSheet
          period={selection.period}
          today={today}
          onChange={period => updateSelection({ period })}
          onClose={() => setIsChoosingPeriod(false)}
        />
      )}
    </ChipBar>
  );
}
