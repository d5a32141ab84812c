import { createThemedStyles } from '@/hooks/use-theme';
import type { ColorName } from '@/theme/colors';

/** `secondary` is for cards and dialogs, `translucent` for the canvas. */
export type ButtonVariant = 'primary' | 'secondary' | 'translucent' | 'destructive' | 'plain';

export const BUTTON_CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAction',
  secondary: 'text',
  translucent: 'text',
  destructive: 'danger',
  plain: 'secondaryText',
};

export const useButtonVariantStyles = createThemedStyles(({ colors, isDark }) => ({
  primary: { backgroundColor: colors.action },
  // The dark control fill is too close to the elevated surface of dialogs.
  secondary: { backgroundColor: isDark ? colors.fillPressed : colors.fill },
  translucent: { backgroundColor: colors.translucent },
  destructive: { backgroundColor: colors.dangerTint },
  plain: {},
}));
