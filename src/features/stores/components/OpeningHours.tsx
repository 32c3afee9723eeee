import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarOff from 'lucide-react-native/icons/calendar-off';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { SectionHeading } from '@/components/ListSection';
import { SupportingText, Text, type TextProps } from '@/components/Text';
import { Column, Row } from '@/design-system/layout';
import { RADII } from '@/design-system/metrics';
import { useColors } from '@/design-system/useColors';
import {
  listUpcomingSpecialHours,
  listWeekHours,
  type DayHours,
  type Interval,
  type Schedule,
  type SpecialHours,
} from '@/domain/stores/schedule';
import { joinParts } from '@/domain/text/bidi';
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
      <UpcomingHours ranges={listUpcomingSpecialHours(schedule, now, UPCOMING_DAY_COUNT)} />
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

function UpcomingHours({ ranges }: { ranges: SpecialHours[] }) {
  const backgroundColor = useColors().accentContainer;
  if (ranges.length === 0) return null;
  return (
    <Column gap={12} style={{ padding: 16, borderRadius: RADII.card, backgroundColor }}>
      {ranges.map(({ label, startDate, endDate, intervals }) => (
        <Row key={startDate} accessible gap={12}>
          <Icon icon={intervals.length > 0 ? CalendarClock : CalendarOff} color="accent" />
          <Column flex={1}>
            <SupportingText weight="semibold" color="accent">
              {joinParts(localizeText(label), formatDateRange(startDate, endDate))}
            </SupportingText>
            <SupportingText color="accent">
              {formatIntervals(intervals).join(t('common.comma'))}
            </SupportingText>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

function formatDateRange(startDate: string, endDate: string): string {
  const start = formatDayAndMonth(startDate);
  return startDate === endDate ? start : `${start} – ${formatDayAndMonth(endDate)}`;
}

function formatIntervals(intervals: Interval[]): string[] {
  return intervals.length > 0 ? intervals.map(formatInterval) : [t('stores.status.closed')];
}
