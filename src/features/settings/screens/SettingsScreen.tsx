import Constants from 'expo-constants';
import { router, useLocalSearchParams } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import CreditCard from 'lucide-react-native/icons/credit-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import Languages from 'lucide-react-native/icons/languages';
import Mic from 'lucide-react-native/icons/mic';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import TabletSmartphone from 'lucide-react-native/icons/tablet-smartphone';
import Trash2 from 'lucide-react-native/icons/trash-2';

import { Icon } from '@/components/Icon';
import { ListItem } from '@/components/ListItem';
import { ListSection } from '@/components/ListSection';
import { ScreenLayout } from '@/components/ScreenLayout';
import { SupportingText } from '@/components/Text';
import { TitleBar } from '@/components/TitleBar';
import { usePreferencesStore } from '@/data/preferences';
import { useSessionsQuery } from '@/data/queries/account';
import { useCardsQuery } from '@/data/queries/cards';
import { useVoiceShortcutsQuery } from '@/data/queries/voiceShortcuts';
import { SignOutItem } from '@/features/auth';
import { BiometricLoginSwitch, useBiometricHardware } from '@/features/lock';
import { getLanguage, t } from '@/i18n';
import { AppearanceSheet } from '../components/AppearanceSheet';
import { LanguageSheet } from '../components/LanguageSheet';
import { SettingsItem } from '../components/SettingsItem';

export function SettingsScreen() {
  return (
    <ScreenLayout header={<TitleBar title={t('settings.title')} />}>
      <PreferencesSection />
      <PaymentsSection />
      <SecuritySection />
      <ListSection>
        <SignOutItem />
        <ListItem
          leading={<Icon icon={Trash2} color="error" />}
          title={t('settings.deletion.title')}
          titleColor="error"
          onPress={() => router.navigate('/settings/delete-account')}
        />
      </ListSection>
      <SupportingText variant="caption" isCentered>
        {t('settings.version', { version: Constants.expoConfig?.version ?? '' })}
      </SupportingText>
    </ScreenLayout>
  );
}

function PreferencesSection() {
  const { sheet } = useLocalSearchParams<{ sheet?: string }>();
  const appearance = usePreferencesStore(state => state.appearance);
  const closeSheet = () => router.setParams({ sheet: undefined });
  return (
    <>
      <ListSection title={t('settings.preferences')}>
        <SettingsItem
          icon={Languages}
          title={t('settings.language.title')}
          value={t(`settings.language.names.${getLanguage()}`)}
          onPress={() => router.setParams({ sheet: 'language' })}
        />
        <SettingsItem
          icon={SunMoon}
          title={t('settings.appearance.title')}
          value={t(`settings.appearance.modes.${appearance}`)}
          onPress={() => router.setParams({ sheet: 'appearance' })}
        />
        <SettingsItem
          icon={Bell}
          title={t('notifications.title')}
          onPress={() => router.navigate('/settings/notifications')}
        />
      </ListSection>
      {sheet === 'language' && <LanguageSheet onClose={closeSheet} />}
      {sheet === 'appearance' && <AppearanceSheet onClose={closeSheet} />}
    </>
  );
}

function PaymentsSection() {
  const cardCount = useCardsQuery().data?.length;
  const templateCount = useVoiceShortcutsQuery().data?.length;
  return (
    <ListSection title={t('settings.payments')}>
      <SettingsItem
        icon={CreditCard}
        title={t('settings.cards.title')}
        value={cardCount}
        onPress={() => router.navigate('/settings/cards')}
      />
      <SettingsItem
        icon={Mic}
        title={t('settings.repeats')}
        value={templateCount}
        onPress={() => router.navigate('/repeats')}
      />
    </ListSection>
  );
}

function SecuritySection() {
  const biometricHardware = useBiometricHardware();
  const sessionCount = useSessionsQuery().data?.length;
  return (
    <ListSection title={t('settings.security')}>
      {biometricHardware && <BiometricLoginSwitch method={biometricHardware.method} />}
      <SettingsItem
        icon={KeyRound}
        title={t('settings.password.title')}
        onPress={() => router.navigate('/settings/password')}
      />
      <SettingsItem
        icon={TabletSmartphone}
        title={t('settings.devices.title')}
        value={sessionCount}
        onPress={() => router.navigate('/settings/devices')}
      />
    </ListSection>
  );
}
