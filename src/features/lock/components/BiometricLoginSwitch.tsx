import { Icon } from '@/components/Icon';
import { SwitchItem } from '@/components/SwitchItem';
import { setBiometricLoginEnabled, useBiometricLoginStore } from '@/data/appLock';
import type { BiometricMethod } from '@/device/biometrics';
import { t } from '@/i18n';
import { BIOMETRIC_ICONS } from '../biometricIcons';
import { useEnableBiometricLogin } from '../hooks/useEnableBiometricLogin';

export function BiometricLoginSwitch({ method }: { method: BiometricMethod }) {
  const isEnabled = useBiometricLoginStore(state => state.isEnabled);
  const enableLogin = useEnableBiometricLogin();
  return (
    <SwitchItem
      leading={<Icon icon={BIOMETRIC_ICONS[method]} color="primary" />}
      title={t(`lock.switchLabel.${method}`)}
      isOn={isEnabled}
      onChange={isOn => (isOn ? enableLogin.mutate() : setBiometricLoginEnabled(false))}
    />
  );
}
