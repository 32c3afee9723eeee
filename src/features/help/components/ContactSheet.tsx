import { router } from 'expo-router';
import MapPin from 'lucide-react-native/icons/map-pin';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { SupportContacts } from '@/components/SupportContacts';
import { t } from '@/i18n';

export function ContactSheet({ onClose }: { onClose: () => void }) {
  function openStores() {
    onClose();
    router.push('/find-store');
  }

  return (
    <Sheet title={t('help.contactUs')} subtitle={t('help.contactHint')} onClose={onClose}>
      <SupportContacts />
      <Button
        variant="secondary"
        icon={MapPin}
        label={t('actions.find_store.title')}
        onPress={openStores}
      />
    </Sheet>
  );
}
