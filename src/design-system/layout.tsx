import { View, type ViewProps, type ViewStyle } from 'react-native';

interface FlexProps extends ViewProps {
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  flex?: number;
}

export function Row({
  gap,
  align = 'center',
  justify,
  flex,
  wrap,
  style,
  ...viewProps
}: FlexProps & { wrap?: boolean }) {
  const flexStyle: ViewStyle = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    alignItems: align,
    justifyContent: justify,
    gap,
    flex,
  };
  return <View {...viewProps} style={[flexStyle, style]} />;
}

export function Column({ gap, align, justify, flex, style, ...viewProps }: FlexProps) {
  return (
    <View
      {...viewProps}
      style={[{ alignItems: align, justifyContent: justify, gap, flex }, style]}
    />
  );
}
