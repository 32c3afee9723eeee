import { StyleSheet } from 'react-native-unistyles';

import { darkColors, lightColors } from './colors';

const themes = {
  light: { colors: lightColors, isDark: false },
  dark: { colors: darkColors, isDark: true },
};

declare module 'react-native-unistyles' {
  interface UnistylesThemes {
    light: typeof themes.light;
    dark: typeof themes.dark;
  }
}

StyleSheet.configure({ themes, settings: { adaptiveThemes: true } });
