import { IBMPlexSansArabic_400Regular } from '@expo-google-fonts/ibm-plex-sans-arabic/400Regular';
import { IBMPlexSansArabic_500Medium } from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import { InstrumentSans_400Regular } from '@expo-google-fonts/instrument-sans/400Regular';
import { InstrumentSans_500Medium } from '@expo-google-fonts/instrument-sans/500Medium';
import { InstrumentSans_600SemiBold } from '@expo-google-fonts/instrument-sans/600SemiBold';
import { InstrumentSans_700Bold } from '@expo-google-fonts/instrument-sans/700Bold';

import type { FontWeight, Script } from './typography';

export const FONT_ASSETS: Record<`${Script}-${FontWeight}`, number> = {
  'latin-regular': InstrumentSans_400Regular,
  'latin-medium': InstrumentSans_500Medium,
  'latin-semibold': InstrumentSans_600SemiBold,
  'latin-bold': InstrumentSans_700Bold,
  'arabic-regular': IBMPlexSansArabic_400Regular,
  'arabic-medium': IBMPlexSansArabic_500Medium,
  'arabic-semibold': IBMPlexSansArabic_600SemiBold,
  'arabic-bold': IBMPlexSansArabic_700Bold,
};
