import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { t } from '@/i18n';
import { ControlledTextField, type ControlledTextFieldProps } from './ControlledTextField';
import { ToolbarButton } from './ToolbarButton';

export function PasswordField<Values extends FieldValues, Output>(
  props: ControlledTextFieldProps<Values, Output>,
) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <ControlledTextField
      {...props}
      icon={LockKeyhole}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      isLeftToRight
      trailing={
        <ToolbarButton
          isPlain
          icon={isVisible ? EyeOff : Eye}
          label={t(isVisible ? 'common.hidePassword' : 'common.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
