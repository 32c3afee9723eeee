import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Phone from 'lucide-react-native/icons/phone';
import Share from 'lucide-react-native/icons/share';

import { openExternalUrl } from '@/components/openExternalUrl';
import { showSnackbar } from '@/components/Snackbar';
import { ToolbarButton } from '@/components/ToolbarButton';
import type { Store } from '@/data/api/schema';
import { Row } from '@/design-system/layout';
import { useDevice } from '@/device/adapters';
import { t } from '@/i18n';
import { formatAddress } from '../storeLabels';
import { buildShareText } from '../storeLinks';
import { DirectionsButton } from './DirectionsButton';

export function StoreActions({ store }: { store: Store }) {
  const { shareSheet } = useDevice();
  const dialString = store.phone?.replace(/[^\d+]/g, '');
  return (
    <Row wrap gap={8}>
      <DirectionsButton store={store} />
      <Row gap={8}>
        {!!dialString && (
          <ToolbarButton
            icon={Phone}
            label={t('stores.call')}
            onPress={() => openExternalUrl(`tel:${dialString}`)}
          />
        )}
        <ToolbarButton
          icon={Share}
          label={t('stores.share')}
          onPress={() => shareSheet.shareText(buildShareText(store))}
        />
      </Row>
    </Row>
  );
}

export function CopyAddressButton({ store }: { store: Store }) {
  async function copyAddress() {
    await setStringAsync(formatAddress(store));
    showSnackbar(t('stores.addressCopied'));
  }
  return (
    <ToolbarButton isPlain icon={Copy} label={t('stores.copyAddress')} onPress={copyAddress} />
  );
}
