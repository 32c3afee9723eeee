import { View, type ViewStyle } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { Column } from '@/design-system/layout';
import { MIN_TOUCH_SIZE, RADII } from '@/design-system/metrics';
import { useColors } from '@/design-system/useColors';
import { playSelectionHaptic } from '@/device/haptics';
import type { DateRange } from '@/domain/history/periods';
import { t } from '@/i18n';
import { formatWithPattern } from '@/i18n/dates';

const CELL_STYLE: ViewStyle = { flex: 1, height: MIN_TOUCH_SIZE };

interface CalendarDayProps {
  /** Null for an empty cell. */
  date: string | null;
  range: Partial<DateRange>;
  today: string;
  onSelect: (date: string) => void;
}

export function CalendarDay({ date, range: { from, to }, today, onSelect }: CalendarDayProps) {
  const colors = useColors();
  if (!date) return <View style={CELL_STYLE} />;

  const isEndpoint = date === from || date === to;
  const isInRange = !!from && !!to && date >= from && date <= to;
  const isFuture = date > today;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isEndpoint || isInRange}
      aria-label={formatWithPattern(date, `dddd${t('common.comma')}D MMMM YYYY`)}
      disabled={isFuture}
      onPress={() => {
        playSelectionHaptic();
        onSelect(date);
      }}
      style={{ ...CELL_STYLE, opacity: isFuture ? 0.3 : 1 }}
    >
      {isInRange && (
        <View
          style={{
            position: 'absolute',
            height: '100%',
            start: date === from ? '50%' : 0,
            end: date === to ? '50%' : 0,
            backgroundColor: colors.primaryContainer,
          }}
        />
      )}
      <Column
        flex={1}
        justify="center"
        style={{
          borderWidth: 1,
          borderRadius: RADII.field,
          borderColor: date === today ? colors.primary : 'transparent',
          backgroundColor: isEndpoint ? colors.primary : 'transparent',
        }}
      >
        <Text
          weight={isEndpoint ? 'bold' : 'medium'}
          color={isEndpoint ? 'onPrimary' : 'onSurface'}
          maxFontSizeMultiplier={1.6}
          isCentered
          isNumeric
        >
          {formatWithPattern(date, 'D')}
        </Text>
      </Column>
    </Touchable>
  );
}
