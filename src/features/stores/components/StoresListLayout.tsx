import MapIcon from 'lucide-react-native/icons/map';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenLayout } from '@/components/ScreenLayout';
import { TitleBar } from '@/components/TitleBar';
import { ToolbarButton } from '@/components/ToolbarButton';
import { t } from '@/i18n';
import type { StoreLocator } from '../hooks/useStoreLocator';
import { openStoreDetail } from '../storeLinks';
import { FilterBar, StoreSearchInput } from './FilterBar';
import { ResultSummary, StoreList } from './StoreList';

interface StoresListLayoutProps {
  locator: StoreLocator;
  isTab: boolean;
  /** Absent where the map is unavailable. */
  onShowMap?: () => void;
}

export function StoresListLayout({ locator, isTab, onShowMap }: StoresListLayoutProps) {
  const insets = useSafeAreaInsets();
  const mapButton = onShowMap && (
    <ToolbarButton icon={MapIcon} label={t('stores.map.show')} onPress={onShowMap} />
  );
  return (
    <ScreenLayout
      hasOwnScroll
      header={
        <>
          <TitleBar title={t('stores.title')} kind={isTab ? 'tab' : 'back'} actions={mapButton} />
          <StoreSearchInput locator={locator} />
          <FilterBar locator={locator} />
          <ResultSummary locator={locator} />
        </>
      }
    >
      <StoreList
        locator={locator}
        bottomInset={isTab ? 0 : insets.bottom}
        onPressStore={openStoreDetail}
      />
    </ScreenLayout>
  );
}
