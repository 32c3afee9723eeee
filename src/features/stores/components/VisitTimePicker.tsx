import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';

import { Card } from '@/components/Card';
import { Chip } from '@/components/Chip';
import { ChipBar } from '@/components/ChipBar';
import { Text } from '@/components/Text';
import { ToolbarButton } from '@/components/ToolbarButton';
import { useAnnouncement } from '@/components/useAnnouncement';
import { Row } from '@/design-system/layout';
import { parseMinutes, type LocalTime } from '@/domain/stores/schedule';
import { DATE_FORMAT, toAmmanTime } from '@/domain/time/calendar';
import { t } from '@/i18n';
import { formatTimeOfDay, formatWeekday } from '../storeLabels';

const STEP_MINUTES = 30;
const PRESET_TIMES = ['09:00', '13:00', '17:00', '21:00'];

/** The next full hour. */
export function getDefaultVisitTime(now: Date): LocalTime {
  const nextHour = toAmmanTime(now).add(1, 'hour');
  return { date: nextHour.format(DATE_FORMAT), time: nextHour.format('HH:00') };
}

interface VisitTimePickerProps {
  value: LocalTime;
  now: Date;
  onChange: (value: LocalTime) => void;
}

export function VisitTimePicker({ value, now, onChange }: VisitTimePickerProps) {
  const dates = Array.from({ length: 7 }, (_, dayOffset) =>
    toAmmanTime(now).add(dayOffset, 'day').format(DATE_FORMAT),
  );
  useAnnouncement(formatTimeOfDay(value.time));

  function shiftTime(minuteCount: number) {
    const shiftedTime = toAmmanTime(value.date).add(
      parseMinutes(value.time) + minuteCount,
      'minute',
    );
    onChange({ ...value, time: shiftedTime.format('HH:mm') });
  }

  return (
    <Card>
      <ChipBar>
        {dates.map(date => (
          <Chip
            key={date}
            role="radio"
            label={formatWeekday(date, now)}
            isSelected={date === value.date}
            onPress={() => onChange({ ...value, date })}
          />
        ))}
      </ChipBar>
      <Row justify="space-between" gap={12}>
        <ToolbarButton
          icon={Minus}
          label={t('stores.filters.earlierTime')}
          onPress={() => shiftTime(-STEP_MINUTES)}
        />
        <Text variant="heading">{formatTimeOfDay(value.time)}</Text>
        <ToolbarButton
          icon={Plus}
          label={t('stores.filters.laterTime')}
          onPress={() => shiftTime(STEP_MINUTES)}
        />
      </Row>
      <ChipBar isCentered>
        {PRESET_TIMES.map(time => (
          <Chip
            key={time}
            role="radio"
            label={formatTimeOfDay(time)}
            isSelected={time === value.time}
            onPress={() => onChange({ ...value, time })}
          />
        ))}
      </ChipBar>
    </Card>
  );
}
