import { MIN_TOUCH_SIZE } from '@/design-system/metrics';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A text action. Negative margins let its touch target exceed the height of its line. */
export function LinkButton({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <Touchable
      onPress={() => onPress()}
      style={{
        minHeight: MIN_TOUCH_SIZE,
        justifyContent: 'center',
        padding: 12,
        margin: -12,
        flexShrink: 1,
      }}
    >
      <Text variant="footnote" weight="semibold" color="primary">
        {label}
      </Text>
    </Touchable>
  );
}
