import BottomSheet from '@gorhom/bottom-sheet';
import List from 'lucide-react-native/icons/list';
import { useRef, useState } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StyleSheet } from 'react-native-unistyles';

import { SheetBackground, SheetHandle } from '@/components/SheetChrome';
import { BackButton } from '@/components/TitleBar';
import { ToolbarButton } from '@/components/ToolbarButton';
import { Column, Row } from '@/design-system/layout';
import { CARD_GAP, SCREEN_PADDING } from '@/design-system/metrics';
import { playSelectionHaptic } from '@/device/haptics';
import type { StoreRecord } from '@/domain/stores/storeIndex';
import { t } from '@/i18n';
import { useMapCamera } from '../hooks/useMapCamera';
import type { StoreLocator } from '../hooks/useStoreLocator';
import { openStoreDetail } from '../storeLinks';
import { FilterBar, StoreSearchInput } from './FilterBar';
import { MapControls } from './MapControls';
import { ResultSummary, StoreList } from './StoreList';
import { StoresMap } from './StoresMap';

const COLLAPSED_SHEET_HEIGHT = 60;
const HALF_SHEET_RATIO = 0.44;
const HALF_SHEET_INDEX = 1;
const EXPANDED_SHEET_INDEX = 2;
const ESTIMATED_TOOLBAR_HEIGHT = 125;

interface StoresMapLayoutProps {
  locator: StoreLocator;
  isTab: boolean;
  onShowList: () => void;
}

/** The map, with search and filters above it and the list in a sheet over it. */
export function StoresMapLayout({ locator, isTab, onShowList }: StoresMapLayoutProps) {
  const { width, height: windowHeight } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [height, setHeight] = useState(windowHeight);
  const [toolbarHeight, setToolbarHeight] = useState(ESTIMATED_TOOLBAR_HEIGHT);
  const [sheetIndex, setSheetIndex] = useState(HALF_SHEET_INDEX);
  const [selectedStoreId, setSelectedStoreId] = useState<string>();
  const [isSearching, setIsSearching] = useState(false);
  const sheetRef = useRef<BottomSheet>(null);
  const sheetTop = useSharedValue(height);

  const bottomInset = isTab ? 0 : insets.bottom;
  const halfHeight = Math.round(height * HALF_SHEET_RATIO);
  const expandedHeight = height - toolbarHeight;
  const snapPoints = [COLLAPSED_SHEET_HEIGHT + bottomInset, halfHeight, expandedHeight];
  const offscreenHeight = expandedHeight - (snapPoints[sheetIndex] ?? 0);
  const viewport = { width, height, topInset: toolbarHeight, bottomInset: halfHeight };
  const camera = useMapCamera(locator, viewport);

  // An error or empty state does not fit into the half-height sheet.
  const { matches, openingNext } = locator.results;
  const isEmpty = !locator.storesQuery.isPending && matches.length + openingNext.length === 0;

  function startSearch() {
    setIsSearching(true);
    sheetRef.current?.expand();
  }

  function revealMap() {
    setIsSearching(false);
    Keyboard.dismiss();
    if (!isEmpty) sheetRef.current?.snapToIndex(HALF_SHEET_INDEX);
  }

  function selectStore(store: StoreRecord) {
    if (store.id === selectedStoreId) return openStoreDetail(store);
    playSelectionHaptic();
    setSelectedStoreId(store.id);
    camera.showPoints([store]);
    revealMap();
  }

  return (
    <View
      style={styles.screen}
      // A screen that another one covers can report a height of 0.
      onLayout={event => setHeight(event.nativeEvent.layout.height || height)}
    >
      <StoresMap
        locator={locator}
        size={viewport}
        camera={camera}
        selectedStoreId={selectedStoreId}
        onSelect={selectStore}
        onDeselect={() => setSelectedStoreId(undefined)}
        onLoadError={onShowList}
      />
      <View
        style={styles.toolbar}
        onLayout={event => setToolbarHeight(event.nativeEvent.layout.height || toolbarHeight)}
      >
        <Row gap={8}>
          {!isTab && <BackButton />}
          <Column flex={1}>
            <StoreSearchInput locator={locator} onFocus={startSearch} onSubmitEditing={revealMap} />
          </Column>
          <ToolbarButton icon={List} label={t('stores.map.showList')} onPress={onShowList} />
        </Row>
        <FilterBar locator={locator} />
      </View>
      <MapControls
        locator={locator}
        camera={camera}
        sheetTop={sheetTop}
        minHeight={height - halfHeight}
      />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        index={isEmpty || isSearching ? EXPANDED_SHEET_INDEX : HALF_SHEET_INDEX}
        snapPoints={snapPoints}
        animatedPosition={sheetTop}
        animateOnMount={false}
        enableDynamicSizing={false}
        // Only the handle drags, so that the list scrolls while the map is still in view.
        enableContentPanningGesture={false}
        backgroundComponent={SheetBackground}
        handleComponent={() => (
          <View style={styles.handle}>
            <SheetHandle />
            <ResultSummary locator={locator} />
          </View>
        )}
        onChange={index => setSheetIndex(index)}
      >
        <StoreList
          locator={locator}
          selectedStoreId={selectedStoreId}
          bottomInset={bottomInset + offscreenHeight}
          onPressStore={selectStore}
        />
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: theme.colors.background },
  toolbar: {
    gap: CARD_GAP,
    paddingTop: Math.max(runtime.insets.top, 8) + 8,
    paddingBottom: CARD_GAP,
    paddingHorizontal: SCREEN_PADDING,
  },
  handle: {
    minHeight: COLLAPSED_SHEET_HEIGHT,
    paddingHorizontal: SCREEN_PADDING,
    paddingBottom: 8,
  },
}));
