import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { StyleSheet } from 'react-native-unistyles';

import { Column } from '@/design-system/layout';
import { RADII } from '@/design-system/metrics';
import { extractDigits } from '@/domain/text/digits';
import { isRtl, t } from '@/i18n';
import { FieldError } from './FieldError';
import { Text } from './Text';

interface OneTimeCodeFieldProps {
  length: number;
  value: string;
  onChange: (code: string) => void;
  error?: string;
}

export function OneTimeCodeField({ length, value, onChange, error }: OneTimeCodeFieldProps) {
  return (
    <Column gap={8}>
      <CodeField
        aria-label={t('common.verificationCode')}
        autoFocus
        cellCount={length}
        // Longer than the code, so that a pasted message or a code with spaces is not cut short.
        maxLength={200}
        value={value}
        onChangeText={text => onChange(extractDigits(text).slice(0, length))}
        keyboardType="number-pad"
        textContentType="oneTimeCode"
        autoComplete="one-time-code"
        textInputStyle={{ color: 'transparent' }}
        // Digits run left to right in both languages.
        rootStyle={{ flexDirection: isRtl() ? 'row-reverse' : 'row', gap: length > 4 ? 8 : 12 }}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            style={[styles.cell, !!error && styles.invalid, isFocused && styles.focused]}
          >
            <Text variant="display" isNumeric>
              {symbol}
            </Text>
          </View>
        )}
      />
      {!!error && <FieldError message={error} />}
    </Column>
  );
}

const styles = StyleSheet.create(theme => ({
  cell: {
    flex: 1,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADII.field,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.surface,
  },
  focused: { borderColor: theme.colors.primary },
  invalid: { borderColor: theme.colors.error },
}));
