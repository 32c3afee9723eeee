import Languages from 'lucide-react-native/icons/languages';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { DisclosureIcon, Icon } from '@/components/Icon';
import { ListItem } from '@/components/ListItem';
import { ListSection } from '@/components/ListSection';
import { ScreenLayout } from '@/components/ScreenLayout';
import { TintedIcon } from '@/components/TintedIcon';
import { TitleBar } from '@/components/TitleBar';
import { changeLanguage } from '@/data/language';
import { useDevice } from '@/device/adapters';
import { SignOutSheet } from '@/features/auth';
import { getLanguage, t } from '@/i18n';
import { ACTION_REGISTRY, type ActionKey } from '@/navigation/actions';
import { useOpenAction } from '@/navigation/useOpenAction';

const ACTION_KEYS: ActionKey[] = ['view_lines'];

export function MoreScreen() {
  const { layoutDirection } = useDevice();
  const openAction = useOpenAction();
  const [isSigningOut, setIsSigningOut] = useState(false);
  return (
    <ScreenLayout header={<TitleBar kind="tab" title={t('shell.tabs.more')} />}>
      <ListSection>
        {ACTION_KEYS.map(key => (
          <ListItem
            key={key}
            leading={
              <TintedIcon icon={ACTION_REGISTRY[key].icon} tone={ACTION_REGISTRY[key].tone} />
            }
            title={t(`actions.${key}.label`)}
            subtitle={t(`actions.${key}.subtitle`)}
            trailing={<DisclosureIcon />}
            onPress={() => openAction(key)}
          />
        ))}
      </ListSection>
      <ListSection>
        <ListItem
          leading={<Icon icon={Languages} color="primary" />}
          title={t('auth.otherLanguage')}
          onPress={() => changeLanguage(getLanguage() === 'ar' ? 'en' : 'ar', layoutDirection)}
        />
        <ListItem
          leading={<Icon icon={LogOut} color="primary" isDirectional />}
          title={t('auth.signOut')}
          onPress={() => setIsSigningOut(true)}
        />
      </ListSection>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </ScreenLayout>
  );
}
