import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

// The title bar and Android's back button dispatch GO_BACK, and iOS's swipe dispatches POP.
const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** While `isActive`, going back keeps the screen and calls `onBack`. Other navigation proceeds. */
export function useBackInterceptor(isActive: boolean, onBack?: () => void) {
  const navigation = useNavigation();
  usePreventRemove(isActive, ({ data: { action } }) => {
    if (BACK_ACTION_TYPES.includes(action.type)) onBack?.();
    else navigation.dispatch(action);
  });
}
