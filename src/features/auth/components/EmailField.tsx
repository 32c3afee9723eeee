import Mail from 'lucide-react-native/icons/mail';
import type { FieldValues } from 'react-hook-form';

import {
  ControlledTextField,
  type ControlledTextFieldProps,
} from '@/components/ControlledTextField';
import { t } from '@/i18n';

export function EmailField<Values extends FieldValues, Output>(
  props: Omit<ControlledTextFieldProps<Values, Output>, 'label'>,
) {
  return (
    <ControlledTextField
      {...props}
      label={t('auth.email')}
      icon={Mail}
      placeholder="name@example.com"
      keyboardType="email-address"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      isLeftToRight
    />
  );
}
