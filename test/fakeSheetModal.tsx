// The library's own mock renders a modal in place. The real one renders at its provider, as here.
import { useId, useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

const useModalStore = create<Record<string, ReactNode>>(() => ({}));

export function BottomSheetModalProvider({ children }: PropsWithChildren) {
  const contentById = useModalStore();
  return (
    <>
      {children}
      {Object.entries(contentById).map(
        ([id, content]) => content && <View key={id}>{content}</View>,
      )}
    </>
  );
}

export function BottomSheetModal({ children }: PropsWithChildren) {
  const id = useId();
  useLayoutEffect(() => {
    useModalStore.setState({ [id]: children });
    return () => useModalStore.setState({ [id]: null });
  }, [id, children]);
  return null;
}
