import { SPACING } from '@/theme/metrics';
import { FLOATING_BUTTON_SIZE } from '@/theme/window-layout';

import { useBottomSafeInset } from './use-keyboard';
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

/** The bottom safe-area inset of the List or Gantt tab. In a compact window the tab bar covers it. */
export function useTabBottomInset(): number {
  const bottomInset = useBottomSafeInset();
  return useWindowLayout().isCompact ? 0 : bottomInset;
}

/** The padding of a tab's content that scrolls to the edge of the screen. */
export function useTabContentBottomInset(): number {
  return useContentBottomInset() + useTabBottomInset();
}
