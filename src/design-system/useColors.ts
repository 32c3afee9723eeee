import { useUnistyles } from 'react-native-unistyles';

/** For colours passed as props. A style sheet gets the theme from `StyleSheet.create`. */
export function useColors() {
  return useUnistyles().theme.colors;
}
