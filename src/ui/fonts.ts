import { AtkinsonHyperlegibleNext_500Medium } from '@expo-google-fonts/atkinson-hyperlegible-next/500Medium';
import { AtkinsonHyperlegibleNext_600SemiBold } from '@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import { IBMPlexSansArabic_500Medium } from '@expo-google-fonts/ibm-plex-sans-arabic/500Medium';
import { IBMPlexSansArabic_600SemiBold } from '@expo-google-fonts/ibm-plex-sans-arabic/600SemiBold';
import { IBMPlexSansArabic_700Bold } from '@expo-google-fonts/ibm-plex-sans-arabic/700Bold';
import type { FontSource } from 'expo-font';

import type { FontFamilyName } from './typography';

export const FONT_SOURCES: Record<FontFamilyName, FontSource> = {
  'latin-medium': AtkinsonHyperlegibleNext_500Medium,
  'latin-semibold': AtkinsonHyperlegibleNext_600SemiBold,
  'latin-bold': AtkinsonHyperlegibleNext_700Bold,
  'arabic-medium': IBMPlexSansArabic_500Medium,
  'arabic-semibold': IBMPlexSansArabic_600SemiBold,
  'arabic-bold': IBMPlexSansArabic_700Bold,
};
