import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { DisclosureIcon, Icon } from '@/components/Icon';
import { ListItem } from '@/components/ListItem';
import { ListSection } from '@/components/ListSection';
import { RadioItem } from '@/components/RadioItem';
import { Sheet } from '@/components/Sheet';
import { PERIOD_PRESETS, type DateRange, type Period } from '@/domain/history/periods';
import { t } from '@/i18n';
import { formatDayAndMonth } from '@/i18n/dates';
import { describePeriod, formatDateRange } from '../periodLabels';
import { RangeCalendar } from './RangeCalendar';

interface PeriodSheetProps {
  period: Period;
  today: string;
  onChange: (period: Period) => void;
  onClose: () => void;
}

export function PeriodSheet({ period, today, onChange, onClose }: PeriodSheetProps) {
  const customRange = typeof period === 'string' ? undefined : period;
  // Defined while the calendar shows in place of the presets.
  const [draftRange, setDraftRange] = useState<Partial<DateRange>>();
  function selectPeriod(nextPeriod: Period) {
    onClose();
    onChange(nextPeriod);
  }

  if (draftRange) {
    const { from, to } = draftRange;
    return (
      <Sheet
        title={t('history.calendar.title')}
        subtitle={describeDraft(draftRange)}
        onClose={onClose}
      >
        <RangeCalendar range={draftRange} today={today} onChange={setDraftRange} />
        <Button
          label={t('history.calendar.apply')}
          isDisabled={!from}
          onPress={() => from && selectPeriod({ from, to: to ?? from })}
        />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('history.filters.period')} onClose={onClose}>
      <ListSection>
        {PERIOD_PRESETS.map(preset => (
          <RadioItem
            key={preset}
            title={describePeriod(preset)}
            isSelected={preset === period}
            onSelect={() => selectPeriod(preset)}
          />
        ))}
      </ListSection>
      <ListSection>
        <ListItem
          leading={<Icon icon={CalendarRange} color="primary" />}
          title={t('history.calendar.title')}
          subtitle={customRange && formatDateRange(customRange)}
          trailing={<DisclosureIcon />}
          onPress={() => setDraftRange(customRange ?? {})}
        />
      </ListSection>
    </Sheet>
  );
}

function describeDraft({ from, to }: Partial<DateRange>): string {
  if (!from) return t('history.calendar.pickStart');
  if (!to) return t('history.calendar.pickEnd', { date: formatDayAndMonth(from) });
  return formatDateRange({ from, to });
}
