import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';

import { Banner } from '@/components/Banner';
import { Card } from '@/components/Card';
import { SectionHeading } from '@/components/ListSection';
import { SupportingText, Text, type TextProps } from '@/components/Text';
import { Column, Row } from '@/design-system/layout';
import {
  listUpcomingSpecialHours,
  listWeekHours,
  type DayHours,
  type Interval,
  type Schedule,
  type SpecialHours,
} from '@/domain/stores/schedule';
import { localizeText, t } from '@/i18n';
import { formatDayAndMonth } from '@/i18n/dates';
import { formatInterval, formatWeekday } from '../storeLabels';

const UPCOMING_DAY_COUNT = 60;

export function OpeningHours({ schedule, now }: { schedule: Schedule; now: Date }) {
  return (
    <Column gap={8}>
      <SectionHeading title={t('stores.openingHours')} />
      <Card>
        {listWeekHours(schedule, now).map((day, index) => (
          <DayRow
            key={day.date}
            day={day}
            name={formatWeekday(day.date, now)}
            isToday={index === 0}
          />
        ))}
      </Card>
      {listUpcomingSpecialHours(schedule, now, UPCOMING_DAY_COUNT).map(specialHours => (
        <SpecialHoursBanner key={specialHours.startDate} {...specialHours} />
      ))}
    </Column>
  );
}

function DayRow({ day, name, isToday }: { day: DayHours; name: string; isToday: boolean }) {
  const textProps: TextProps = isToday ? { weight: 'semibold', color: 'onSurface' } : {};
  return (
    <Row accessible align="flex-start" justify="space-between" gap={12}>
      <Column style={{ flexShrink: 1 }}>
        <SupportingText {...textProps}>{name}</SupportingText>
        {day.specialHours && (
          <Text variant="caption" weight="medium" color="accent">
            {localizeText(day.specialHours.label)}
          </Text>
        )}
      </Column>
      <Column align="flex-end" style={{ flexShrink: 1 }}>
        {formatIntervals(day.intervals).map((text, index) => (
          <SupportingText key={index} {...textProps}>
            {text}
          </SupportingText>
        ))}
      </Column>
    </Row>
  );
}

function SpecialHoursBanner({ label, startDate, endDate, intervals }: SpecialHours) {
  const dates = [...new Set([startDate, endDate])].map(formatDayAndMonth).join(' – ');
  return (
    <Banner
      tone="accent"
      icon={intervals.length > 0 ? CalendarClock : CalendarOff}
      title={`${localizeText(label)} · ${dates}`}
      message={`\n${formatIntervals(intervals).join(t('common.comma'))}`}
    />
  );
}

function formatIntervals(intervals: Interval[]): string[] {
  return intervals.length > 0 ? intervals.map(formatInterval) : [t('stores.status.closed')];
}
