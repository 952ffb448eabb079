import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { NotoSansArabic_500Medium } from '@expo-google-fonts/noto-sans-arabic/500Medium';
import { NotoSansArabic_600SemiBold } from '@expo-google-fonts/noto-sans-arabic/600SemiBold';
import { NotoSansArabic_700Bold } from '@expo-google-fonts/noto-sans-arabic/700Bold';
import { NotoSansDevanagari_500Medium } from '@expo-google-fonts/noto-sans-devanagari/500Medium';
import { NotoSansDevanagari_600SemiBold } from '@expo-google-fonts/noto-sans-devanagari/600SemiBold';
import { NotoSansDevanagari_700Bold } from '@expo-google-fonts/noto-sans-devanagari/700Bold';

/** One family name for each weight, as `createTypography` refers to them. */
export const FONT_ASSETS = {
  'Inter-medium': Inter_500Medium,
  'Inter-semibold': Inter_600SemiBold,
  'Inter-bold': Inter_700Bold,
  'NotoSansArabic-medium': NotoSansArabic_500Medium,
  'NotoSansArabic-semibold': NotoSansArabic_600SemiBold,
  'NotoSansArabic-bold': NotoSansArabic_700Bold,
  'NotoSansDevanagari-medium': NotoSansDevanagari_500Medium,
  'NotoSansDevanagari-semibold': NotoSansDevanagari_600SemiBold,
  'NotoSansDevanagari-bold': NotoSansDevanagari_700Bold,
};
