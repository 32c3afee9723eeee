import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { useState } from 'react';

import { Icon } from '@/components/Icon';
import { SupportingText, Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Column, Row } from '@/design-system/layout';
import { type DateRange } from '@/domain/history/periods';
import { addDateToRange, buildMonthGrid } from '@/domain/history/rangeCalendar';
import { addMonths, MONTH_FORMAT, toAmmanTime } from '@/domain/time/calendar';
import { t } from '@/i18n';
import { formatMonth } from '@/i18n/dates';
import { CalendarDay } from './CalendarDay';

const MONTH_STEPS = {
  previousYear: { icon: ChevronsLeft, monthCount: -12 },
  previousMonth: { icon: ChevronLeft, monthCount: -1 },
  nextMonth: { icon: ChevronRight, monthCount: 1 },
  nextYear: { icon: ChevronsRight, monthCount: 12 },
};

interface RangeCalendarProps {
  range: Partial<DateRange>;
  /** The last date that can be selected. */
  today: string;
  onChange: (range: Partial<DateRange>) => void;
}

export function RangeCalendar({ range, today, onChange }: RangeCalendarProps) {
  const [month, setMonth] = useState(toAmmanTime(range.to ?? today).format(MONTH_FORMAT));
  const currentMonth = toAmmanTime(today).format(MONTH_FORMAT);

  function renderStepButton(step: keyof typeof MONTH_STEPS) {
    const { icon, monthCount } = MONTH_STEPS[step];
    const targetMonth = addMonths(month, monthCount);
    const isDisabled = monthCount > 0 && month === currentMonth;
    return (
      <Touchable
        aria-label={t(`history.calendar.${step}`)}
        disabled={isDisabled}
        onPress={() => setMonth(targetMonth < currentMonth ? targetMonth : currentMonth)}
        style={{ padding: 12, opacity: isDisabled ? 0.3 : 1 }}
      >
        <Icon icon={icon} isDirectional />
      </Touchable>
    );
  }

  return (
    <Column gap={2}>
      <Row>
        {renderStepButton('previousYear')}
        {renderStepButton('previousMonth')}
        <Text aria-live="polite" weight="semibold" isCentered style={{ flex: 1 }}>
          {formatMonth(month)}
        </Text>
        {renderStepButton('nextMonth')}
        {renderStepButton('nextYear')}
      </Row>
      <WeekdayNames />
      {buildMonthGrid(month).map((week, weekIndex) => (
        <Row key={weekIndex}>
          {week.map((date, dayIndex) => (
            <CalendarDay
              key={dayIndex}
              date={date}
              range={range}
              today={today}
              onSelect={selectedDate => onChange(addDateToRange(range, selectedDate))}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}

function WeekdayNames() {
  const names = t('history.calendar.weekdays').split(' ');
  return (
    <Row aria-hidden style={{ paddingVertical: 6 }}>
      {names.map(name => (
        <SupportingText
          key={name}
          variant="caption"
          allowFontScaling={false}
          isCentered
          style={{ flex: 1 }}
        >
          {name}
        </SupportingText>
      ))}
    </Row>
  );
}
