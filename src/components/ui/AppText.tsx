import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { FONT_FAMILIES, getTextVariant, MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '@/theme/typography';

import { useTextColorStyles } from './text-colors';

/** CJK symbols, kana and kanji, full-width forms, and the high surrogates of the supplementary kanji planes. */
const JAPANESE_CHARACTER = /[\u2E80-\u9FFF\uF900-\uFAFF\uFF00-\uFFEF\uD840-\uD8BF]/;

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Limits the system font scale, for text in a box of fixed size. */
  isScaleLimited?: boolean;
}

function containsJapanese(children: ReactNode): boolean {
  if (Array.isArray(children)) return children.some(containsJapanese);
  return typeof children === 'string' && JAPANESE_CHARACTER.test(children);
}

/** Manrope has no Japanese glyphs, and the system fallback can show Chinese forms, so the font follows the content. */
export function AppText({
  variant = 'body',
  color = 'text',
  isScaleLimited,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colorStyles = useTextColorStyles();
  const variantStyles = containsJapanese(textProps.children) ? japaneseStyles : latinStyles;
  const hasScaleLimit = isScaleLimited ?? getTextVariant(variant).isScaleLimited;
  return (
    <Text
      maxFontSizeMultiplier={hasScaleLimit ? MAX_FONT_SCALE : undefined}
      style={[variantStyles[variant], colorStyles[color], style]}
      {...textProps}
    />
  );
}

function createVariantStyles(script: 'latin' | 'japanese'): Record<string, TextStyle> {
  const entries = Object.entries(TEXT_VARIANTS).map(([variant, { fontSize, lineHeight, weight }]) => [
    variant,
    { fontSize, lineHeight, fontFamily: FONT_FAMILIES[weight][script], includeFontPadding: false },
  ]);
  return StyleSheet.create(Object.fromEntries(entries));
}

const latinStyles = createVariantStyles('latin');
const japaneseStyles = createVariantStyles('japanese');
