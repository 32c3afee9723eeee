import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';

import { Icon } from '@/components/Icon';
import { ListItem } from '@/components/ListItem';
import { t } from '@/i18n';
import { SignOutSheet } from './SignOutSheet';

export function SignOutItem() {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListItem
        leading={<Icon icon={LogOut} color="primary" isDirectional />}
        title={t('auth.signOut')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <SignOutSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
