import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { Manrope_300Light } from '@expo-google-fonts/manrope/300Light';
import { Manrope_400Regular } from '@expo-google-fonts/manrope/400Regular';
import { Manrope_500Medium } from '@expo-google-fonts/manrope/500Medium';
import { Manrope_600SemiBold } from '@expo-google-fonts/manrope/600SemiBold';
import { NotoSansJP_400Regular } from '@expo-google-fonts/noto-sans-jp/400Regular';
import { NotoSansJP_600SemiBold } from '@expo-google-fonts/noto-sans-jp/600SemiBold';
import { loadAsync } from 'expo-font';

import { FONT_FAMILIES, ICON_FONT_FAMILY } from '@/theme/typography';

/** A device build embeds these fonts. A browser has to load them before the first render. */
export function loadFonts(): Promise<void> {
  return loadAsync({
    [FONT_FAMILIES.light.latin]: Manrope_300Light,
    [FONT_FAMILIES.regular.latin]: Manrope_400Regular,
    [FONT_FAMILIES.medium.latin]: Manrope_500Medium,
    [FONT_FAMILIES.semibold.latin]: Manrope_600SemiBold,
    [FONT_FAMILIES.regular.japanese]: NotoSansJP_400Regular,
    [FONT_FAMILIES.semibold.japanese]: NotoSansJP_600SemiBold,
    [ICON_FONT_FAMILY]: MaterialIcons.font[MaterialIcons.getFontFamily()],
  });
}
