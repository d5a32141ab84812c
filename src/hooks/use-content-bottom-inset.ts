import { SPACING } from '@/theme/metrics';
import { FLOATING_BUTTON_SIZE } from '@/theme/window-layout';

import { useIsComposerOpen } from './use-task-detail';
import { useWindowLayout } from './use-window-layout';

const COMPOSER_HEIGHT = 156;

/** The padding that lets scrolled content clear the composer or the floating button. */
export function useContentBottomInset(): number {
  const { isCompact, rowScale } = useWindowLayout();
  const isComposerOpen = useIsComposerOpen();
  if (isComposerOpen) return COMPOSER_HEIGHT * rowScale + SPACING.xl;
  return isCompact ? FLOATING_BUTTON_SIZE + SPACING.xxxl : SPACING.lg;
}
