import WifiOff from 'lucide-react-native/icons/wifi-off';
import { EmptyState } from '@/components/EmptyState';
import { t } from '@/i18n';
import { ShopLayout } from './ShopLayout';

export function ShopOfflineState() {
  return (
    <ShopLayout>
      <EmptyState
        icon={WifiOff}
        tone="warning"
        title={t('shop.offlineTitle')}
        message={t('shop.offlineMessage')}
      />
    </ShopLayout>
  );
}
