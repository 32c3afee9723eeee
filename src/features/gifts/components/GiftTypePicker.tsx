import type { ViewStyle } from 'react-native';
import { Text } from '@/components/Text';
import { TintedIcon } from '@/components/TintedIcon';
import { Touchable } from '@/components/Touchable';
import type { GiftType } from '@/data/api/schema';
import { Column, Row } from '@/design-system/layout';
import { useHasLargeText } from '@/design-system/useHasLargeText';
import { RADII } from '@/design-system/metrics';
import { useColors } from '@/design-system/useColors';
import { playSelectionHaptic } from '@/device/haptics';
import { t } from '@/i18n';
import { GIFT_ICONS, GIFT_TYPES } from '../giftTypes';

interface GiftTypePickerProps {
  value: GiftType;
  onChange: (giftType: GiftType) => void;
}

export function GiftTypePicker({ value, onChange }: GiftTypePickerProps) {
  const colors = useColors();
  const flexBasis = useHasLargeText() ? '100%' : '40%';
  return (
    <Column gap={6}>
      <Text variant="footnote" weight="medium">
        {t('gifts.gift')}
      </Text>
      <Row role="radiogroup" aria-label={t('gifts.gift')} wrap align="stretch" gap={8}>
        {GIFT_TYPES.map(giftType => {
          const isSelected = giftType === value;
          return (
            <Touchable
              key={giftType}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                playSelectionHaptic();
                onChange(giftType);
              }}
              style={{
                ...TILE_STYLE,
                flexBasis,
                padding: isSelected ? 9 : 10,
                borderWidth: isSelected ? 2 : 1,
                borderColor: isSelected ? colors.primary : colors.outline,
                backgroundColor: colors.surface,
              }}
            >
              <TintedIcon {...GIFT_ICONS[giftType]} size={36} />
              <Text weight={isSelected ? 'semibold' : 'medium'}>
                {t(`gifts.types.${giftType}`)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </Column>
  );
}

const TILE_STYLE: ViewStyle = {
  flexGrow: 1,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 8,
  borderRadius: RADII.card,
};
