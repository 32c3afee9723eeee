import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import type { ColorName } from '@/design-system/colors';
import { Column } from '@/design-system/layout';
import { useHasLargeText } from '@/design-system/useHasLargeText';
import { SupportingText, Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ListItemProps extends Pick<
  TouchableProps,
  'role' | 'aria-label' | 'aria-checked' | 'aria-expanded'
> {
  /** Text, or nested Text elements. */
  title: ReactNode;
  titleColor?: ColorName;
  subtitle?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListItem({
  title,
  titleColor,
  subtitle,
  leading,
  trailing,
  onPress,
  ...accessibilityProps
}: ListItemProps) {
  // With large text, a wide trailing element moves below the text instead of narrowing it.
  const hasLargeText = useHasLargeText();
  const rowStyle: ViewStyle = { ...ROW_STYLE, flexWrap: hasLargeText ? 'wrap' : 'nowrap' };
  const content = (
    <>
      {leading}
      <Column flex={1} style={{ flexBasis: hasLargeText ? '60%' : 0 }}>
        <Text weight="medium" color={titleColor}>
          {title}
        </Text>
        {!!subtitle && <SupportingText>{subtitle}</SupportingText>}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable {...accessibilityProps} onPress={() => onPress()} style={rowStyle}>
      {content}
    </Touchable>
  );
}

const ROW_STYLE: ViewStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'flex-end',
  gap: 12,
  minHeight: 48,
  paddingHorizontal: 16,
  paddingVertical: 12,
};
