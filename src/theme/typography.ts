/** The PostScript names of the bundled fonts. Each weight is its own family, because Android resolves only two. */
export const FONT_FAMILIES = {
  light: { latin: 'Manrope-Light', japanese: 'NotoSansJP-Regular' },
  regular: { latin: 'Manrope-Regular', japanese: 'NotoSansJP-Regular' },
  medium: { latin: 'Manrope-Medium', japanese: 'NotoSansJP-Regular' },
  semibold: { latin: 'Manrope-SemiBold', japanese: 'NotoSansJP-SemiBold' },
} as const;

export const ICON_FONT_FAMILY = 'MaterialIcons-Regular';

type FontWeight = keyof typeof FONT_FAMILIES;

/** The limit on the system font scale for titles, badges, and text in rows of fixed height. */
export const MAX_FONT_SCALE = 1.4;

interface TextVariantStyle {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  isScaleLimited?: boolean;
}

export const TEXT_VARIANTS = {
  counter: { fontSize: 48, lineHeight: 52, weight: 'light', isScaleLimited: true },
  smallCounter: { fontSize: 40, lineHeight: 44, weight: 'light', isScaleLimited: true },
  pageTitle: { fontSize: 32, lineHeight: 40, weight: 'medium', isScaleLimited: true },
  dialogTitle: { fontSize: 20, lineHeight: 26, weight: 'semibold', isScaleLimited: true },
  cardTitle: { fontSize: 16, lineHeight: 22, weight: 'semibold', isScaleLimited: true },
  input: { fontSize: 15, lineHeight: 22, weight: 'regular' },
  body: { fontSize: 14, lineHeight: 20, weight: 'regular' },
  strongBody: { fontSize: 14, lineHeight: 20, weight: 'semibold' },
  tab: { fontSize: 13, lineHeight: 18, weight: 'semibold', isScaleLimited: true },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular' },
  strongCaption: { fontSize: 12, lineHeight: 16, weight: 'semibold' },
  micro: { fontSize: 11, lineHeight: 14, weight: 'medium', isScaleLimited: true },
} satisfies Record<string, TextVariantStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export function getTextVariant(variant: TextVariant): TextVariantStyle {
  return TEXT_VARIANTS[variant];
}
