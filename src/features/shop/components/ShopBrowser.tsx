import { useIsFocused } from 'expo-router';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Banner } from '@/components/Banner';
import { useAndroidBackButton } from '@/components/useAndroidBackButton';
import { useIsOnline } from '@/data/connectivity';
import { useDevice } from '@/device/adapters';
import type { WebViewHandle } from '@/device/webView';
import { t } from '@/i18n';
import { navigateBack } from '@/navigation/stack';
import { addLanguageParameter, routeShopLink } from '../shopLinks';
import { ShopLayout } from './ShopLayout';
import { ShopOfflineState } from './ShopOfflineState';

export function ShopBrowser({ url, onFailure }: { url: string; onFailure: () => void }) {
  const { WebView } = useDevice();
  const isOnline = useIsOnline();
  const isFocused = useIsFocused();
  const webViewRef = useRef<WebViewHandle>(null);
  const [progress, setProgress] = useState(0);
  const [canGoBack, setCanGoBack] = useState(false);

  function goBack() {
    if (canGoBack && isFocused) webViewRef.current?.goBack();
    else navigateBack();
  }

  useAndroidBackButton(goBack);

  // A page that has started loading stays mounted, so that a short outage keeps its form input.
  if (!isOnline && progress === 0) return <ShopOfflineState />;

  return (
    <ShopLayout
      hasOwnScroll
      onBack={goBack}
      banner={
        !isOnline && <Banner tone="warning" icon={WifiOff} message={t('shop.offlineTitle')} />
      }
    >
      <View style={styles.page}>
        <WebView
          ref={webViewRef}
          url={addLanguageParameter(url)}
          onNavigationRequest={requestedUrl => routeShopLink(requestedUrl, url)}
          onProgress={setProgress}
          onHistoryChange={setCanGoBack}
          onFailure={onFailure}
        />
        {progress < 1 && (
          <View
            accessible
            role="progressbar"
            aria-label={t('common.loading')}
            style={[styles.progress, { width: `${Math.max(progress, 0.1) * 100}%` }]}
          />
        )}
      </View>
    </ShopLayout>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  page: {
    flex: 1,
    paddingBottom: runtime.insets.bottom,
    borderTopWidth: 1,
    borderColor: theme.colors.outline,
  },
  progress: {
    position: 'absolute',
    top: -1,
    start: 0,
    height: 3,
    backgroundColor: theme.colors.primary,
  },
}));
