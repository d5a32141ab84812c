import { type ReactElement, type RefObject, useLayoutEffect, useState } from 'react';
import { type LayoutRectangle, ScrollView, View, type ViewStyle } from 'react-native';
import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';

import type { OverlayProps } from '@/hooks/use-overlay';
import { createThemedStyles } from '@/hooks/use-theme';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { CONTROL_ROW_HEIGHT, RADIUS, SPACING } from '@/theme/metrics';
import type { WindowLayout } from '@/theme/window-layout';

import { Backdrop } from './Backdrop';
import { Dialog } from './Dialog';
import { type MenuItem, MenuRow } from './MenuRow';

const POPOVER_WIDTH = 264;

interface MenuProps extends OverlayProps {
  title: string;
  items: readonly MenuItem[];
  anchorRef: RefObject<View | null>;
}

/** Aligns the popover under the right edge of `anchor`, and moves it as far as needed to stay inside the safe area. */
function getPopoverFrame(
  anchor: LayoutRectangle,
  itemCount: number,
  layout: WindowLayout,
  insets: EdgeInsets,
): ViewStyle {
  const minTop = insets.top + SPACING.sm;
  const maxBottom = layout.height - insets.bottom - SPACING.sm;
  const contentHeight = itemCount * CONTROL_ROW_HEIGHT * layout.rowScale + SPACING.sm;
  const top = Math.max(minTop, Math.min(anchor.y + anchor.height + SPACING.xs, maxBottom - contentHeight));
  const width = POPOVER_WIDTH * layout.rowScale;
  const left = Math.max(insets.left + SPACING.sm, anchor.x + anchor.width - width);
  return { top, left, width, maxHeight: maxBottom - top };
}

/** A popover, or a bottom sheet in a compact window. */
export function Menu({ title, items, anchorRef, onClose }: MenuProps): ReactElement {
  const styles = useStyles();
  const layout = useWindowLayout();
  const insets = useSafeAreaInsets();
  const [anchor, setAnchor] = useState<LayoutRectangle | null>(null);
  const [isAnchorUnmounted, setIsAnchorUnmounted] = useState(false);
  const isDialog = layout.isCompact || isAnchorUnmounted;

  useLayoutEffect(() => {
    // A rotation can rebuild the list that held the anchor.
    setIsAnchorUnmounted(anchorRef.current === null);
    anchorRef.current?.measureInWindow((x, y, width, height) => setAnchor({ x, y, width, height }));
  }, [anchorRef, layout.width, insets]);

  const rows = (
    <View role="menu" aria-label={title} style={isDialog && styles.sheetRows}>
      {items.map((item) => (
        <MenuRow key={item.label} item={item} onClose={onClose} />
      ))}
    </View>
  );

  if (isDialog) {
    return (
      <Dialog title={title} onDismiss={onClose} maxWidth={layout.isCompact ? layout.width : undefined}>
        {rows}
      </Dialog>
    );
  }
  return (
    <>
      <Backdrop isDimmed={false} onDismiss={onClose} />
      <View
        role="dialog"
        aria-modal
        collapsable={false}
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[styles.popover, anchor ? getPopoverFrame(anchor, items.length, layout, insets) : styles.unmeasured]}
      >
        <ScrollView keyboardShouldPersistTaps="handled">{rows}</ScrollView>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  popover: {
    position: 'absolute',
    width: POPOVER_WIDTH,
    padding: SPACING.xs,
    borderRadius: RADIUS.card,
    backgroundColor: colors.elevated,
    boxShadow: shadows.popover,
  },
  unmeasured: { opacity: 0 },
  sheetRows: { marginHorizontal: -SPACING.md },
}));
