import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import { use, useState, type ReactNode } from 'react';
import { TextInput, View, type TextInputProps, type TextStyle } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Column, Row } from '@/design-system/layout';
import { RADII } from '@/design-system/metrics';
import { getFontStyle } from '@/design-system/typography';
import { useColors } from '@/design-system/useColors';
import { isRtl } from '@/i18n';
import { FieldError } from './FieldError';
import { Icon } from './Icon';
import { InsideSheetContext } from './Sheet';
import { SupportingText, Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** Lets a form focus the input, which scrolls its error into view. */
  ref?: (input: { focus: () => void } | null | undefined) => void;
  label: string;
  /** Gives the label only to screen readers. */
  isLabelHidden?: boolean;
  labelTrailing?: ReactNode;
  icon?: LucideIcon;
  trailing?: ReactNode;
  hint?: string;
  error?: string;
  /** Keeps an address, number or code in order in Arabic. */
  isLeftToRight?: boolean;
}

export function TextField({
  label,
  isLabelHidden,
  labelTrailing,
  icon,
  trailing,
  hint,
  error,
  isLeftToRight,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet rises above the keyboard only for its own input component.
  const Input = use(InsideSheetContext) ? BottomSheetTextInput : TextInput;
  const { fontFamily, fontSize } = getFontStyle(isRtl() ? 'arabic' : 'latin', 'body');
  const direction = isRtl() && !isLeftToRight ? 'rtl' : 'ltr';
  const inputStyle: TextStyle = {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: 0,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily,
    fontSize,
    color: colors.onSurface,
    textAlign: isRtl() ? 'right' : 'left',
    writingDirection: direction,
    // Android ignores writingDirection, and orders groups of digits by the layout direction.
    direction,
  };
  return (
    <Column gap={6}>
      {!isLabelHidden && (
        <Row justify="space-between" gap={12}>
          <Text variant="footnote" weight="medium">
            {label}
          </Text>
          {labelTrailing}
        </Row>
      )}
      <View
        style={[
          styles.frame,
          !!trailing && styles.frameWithTrailing,
          isFocused && styles.focused,
          !!error && styles.invalid,
        ]}
      >
        {icon && <Icon icon={icon} color="onSurfaceVariant" />}
        <Input
          {...inputProps}
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          style={inputStyle}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
        />
        {trailing}
      </View>
      {error ? <FieldError message={error} /> : !!hint && <SupportingText>{hint}</SupportingText>}
    </Column>
  );
}

const styles = StyleSheet.create(theme => ({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingStart: 14,
    paddingEnd: 14,
    borderWidth: 1.5,
    borderRadius: RADII.field,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.surface,
  },
  frameWithTrailing: { paddingEnd: 4 },
  focused: { borderColor: theme.colors.primary },
  invalid: { borderColor: theme.colors.error },
}));
