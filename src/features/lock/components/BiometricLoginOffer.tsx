import { usePathname } from 'expo-router';

import { Button } from '@/components/Button';
import { ListItem } from '@/components/ListItem';
import { ListSection } from '@/components/ListSection';
import { Sheet } from '@/components/Sheet';
import { TintedIcon } from '@/components/TintedIcon';
import { setBiometricLoginEnabled, useBiometricLoginStore } from '@/data/appLock';
import { useLines } from '@/data/queries/home';
import { t } from '@/i18n';
import { BIOMETRIC_ICONS } from '../biometricIcons';
import { useBiometricHardware } from '../hooks/useBiometricHardware';
import { useEnableBiometricLogin } from '../hooks/useEnableBiometricLogin';

/** Asks once per sign-in, on Home, as soon as the account has a line. */
export function BiometricLoginOffer() {
  const hardware = useBiometricHardware();
  const isDecided = useBiometricLoginStore(state => state.isDecided);
  const hasLine = useLines().length > 0;
  const isOnHome = usePathname() === '/';
  const enableLogin = useEnableBiometricLogin();
  if (isDecided || !hasLine || !isOnHome || !hardware?.isEnrolled) return null;

  const declineOffer = () => setBiometricLoginEnabled(false);
  return (
    <Sheet title={t('lock.offerTitle')} subtitle={t('lock.offerSubtitle')} onClose={declineOffer}>
      <ListSection>
        <ListItem
          leading={<TintedIcon icon={BIOMETRIC_ICONS[hardware.method]} size={56} />}
          title={t(`lock.unlock.${hardware.method}`)}
          subtitle={t('lock.offerMessage')}
        />
      </ListSection>
      <Button
        label={t('lock.enable')}
        isLoading={enableLogin.isPending}
        onPress={enableLogin.mutate}
      />
      <Button variant="secondary" label={t('lock.notNow')} onPress={declineOffer} />
    </Sheet>
  );
}
