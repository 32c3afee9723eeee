import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { Icon } from '@/components/Icon';
import { ListItem } from '@/components/ListItem';
import { TintedIcon } from '@/components/TintedIcon';
import { t } from '@/i18n';
import { SignOutSheet } from './SignOutSheet';

export function SignOutItem({ hasTintedIcon = false }: { hasTintedIcon?: boolean }) {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListItem
        leading={
          hasTintedIcon ? (
            <TintedIcon icon={LogOut} tone="neutral" isDirectional />
          ) : (
            <Icon icon={LogOut} color="primary" isDirectional />
          )
        }
        title={t('auth.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <SignOutSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
