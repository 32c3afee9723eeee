import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from '@/design-system/layout';
import { CARD_GAP, SCREEN_PADDING } from '@/design-system/metrics';
import { t } from '@/i18n';
import { DeferredMount } from './DeferredMount';
import { SheetBackground, SheetHandle } from './SheetChrome';
import { SheetContainer, useSheetRegistration } from './SheetProvider';
import { SupportingText, Text } from './Text';
import { useAndroidBackButton } from './useAndroidBackButton';

export const InsideSheetContext = createContext(false);

interface SheetProps {
  title: string;
  subtitle?: string;
  titleTrailing?: ReactNode;
  /** Prevents closing while a request is in flight. */
  isLocked?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A modal bottom sheet that is open while it is mounted. Its content renders at the app's root, so
 * it sees no context of the screen that opened it.
 */
export function Sheet({ title, subtitle, titleTrailing, isLocked, onClose, children }: SheetProps) {
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const { isHidden } = useSheetRegistration();

  useEffect(() => {
    const modal = modalRef.current;
    Keyboard.dismiss();
    modal?.present();
    return () => modal?.dismiss();
  }, []);

  function closeUnlessLocked() {
    if (!isLocked) onClose();
  }
  useAndroidBackButton(closeUnlessLocked);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top}
      maxDynamicContentSize={height - insets.top - SCREEN_PADDING}
      enablePanDownToClose={!isLocked}
      keyboardBlurBehavior="restore"
      backdropComponent={props => (
        <Backdrop {...props} isLocked={isLocked} accessible={!isHidden} />
      )}
      containerComponent={SheetContainer}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      // The ref is null when the dismissal comes from unmounting, which the parent already knows.
      onDismiss={() => modalRef.current && onClose()}
    >
      {/* The sheet starts to open once it has measured the scroll view. */}
      <DeferredMount>
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            aria-modal
            aria-hidden={isHidden}
            aria-label={title}
            onAccessibilityEscape={closeUnlessLocked}
            style={{
              gap: CARD_GAP,
              paddingHorizontal: SCREEN_PADDING,
              paddingBottom: insets.bottom + SCREEN_PADDING,
            }}
          >
            <View
              style={{ flexDirection: 'row', alignItems: 'center', gap: 12, paddingHorizontal: 4 }}
            >
              <Column flex={1}>
                <Text role="heading" variant="heading">
                  {title}
                </Text>
                {subtitle !== undefined && <SupportingText>{subtitle}</SupportingText>}
              </Column>
              {titleTrailing}
            </View>
            <InsideSheetContext value>{children}</InsideSheetContext>
          </View>
        </BottomSheetScrollView>
      </DeferredMount>
    </BottomSheetModal>
  );
}

function Backdrop({
  isLocked,
  ...backdropProps
}: BottomSheetBackdropProps & { isLocked?: boolean; accessible: boolean }) {
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      // Snapping to index 0 keeps the sheet open and still blocks the screen behind it.
      pressBehavior={isLocked ? 0 : 'close'}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.close')}
    />
  );
}
