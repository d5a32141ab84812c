import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { ICON_SIZE } from '@/theme/metrics';
import { ICON_FONT_FAMILY } from '@/theme/typography';

import { useTextColorStyles } from './text-colors';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/**
 * Decorative: the control or row around it carries the accessibility label. The font is embedded, so this draws the glyph
 * directly; the library's component would add two stateful wrappers to each of the many icons in a list.
 */
export function Icon({ name, size = ICON_SIZE.md, color = 'secondaryText' }: IconProps): ReactElement {
  const colorStyles = useTextColorStyles();
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.icon, colorStyles[color], { fontSize: size }]}>
      {String.fromCodePoint(Number(MaterialIcons.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: ICON_FONT_FAMILY },
});
