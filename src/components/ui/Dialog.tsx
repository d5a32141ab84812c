import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDictionary } from '@/hooks/use-app-store';
import { useIsShortWithKeyboard } from '@/hooks/use-keyboard';
import { createThemedStyles } from '@/hooks/use-theme';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { RADIUS, SPACING } from '@/theme/metrics';

import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { FormScrollView } from './FormScrollView';
import { IconButton } from './IconButton';

const DEFAULT_MAX_WIDTH = 460;
export const TWO_COLUMN_MAX_WIDTH = 720;

interface DialogProps {
  title: string;
  /** Called by the close button, a tap outside, Android's back action and the screen reader's escape gesture. */
  onDismiss: () => void;
  children: ReactNode;
  /** Stays above the keyboard while the content scrolls. */
  footer?: ReactNode;
  /** A second column at the right, which has the dialog's full height. */
  aside?: ReactNode;
  /** `auto` is a bottom sheet in a compact window and a centered dialog otherwise. */
  presentation?: 'auto' | 'sheet' | 'centered';
  maxWidth?: number;
  /** False if the content has its own virtualized list. */
  isScrollable?: boolean;
}

/** The frame of every form and prompt. Render it in a component that is opened with `useOpenOverlay`. */
export function Dialog({
  title,
  onDismiss,
  children,
  footer,
  aside,
  presentation = 'auto',
  maxWidth = DEFAULT_MAX_WIDTH,
  isScrollable = true,
}: DialogProps): ReactElement {
  const strings = useDictionary();
  const styles = useStyles();
  const { isCompact, isShort } = useWindowLayout();
  const isHeaderHidden = useIsShortWithKeyboard();
  const insets = useSafeAreaInsets();
  const isSheet = presentation === 'sheet' || (presentation === 'auto' && isCompact);
  // A centered prompt fits a short window with its full padding.
  const isDense = isShort && presentation !== 'centered';
  const margins = { marginTop: insets.top + SPACING.sm, marginBottom: isSheet ? 0 : insets.bottom + SPACING.sm };
  const sideMargin = isSheet ? 0 : SPACING.lg;
  const sidePadding = { paddingLeft: insets.left + sideMargin, paddingRight: insets.right + sideMargin };

  return (
    <>
      <Backdrop isDimmed onDismiss={onDismiss} />
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, which the frame already reserves.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, isSheet ? styles.sheetContainer : styles.centeredContainer, sidePadding]}
      >
        <View
          role="dialog"
          aria-modal
          collapsable={false}
          aria-label={title}
          onAccessibilityEscape={onDismiss}
          style={[styles.frame, margins, { maxWidth }, isSheet && [styles.sheet, { paddingBottom: insets.bottom }]]}
        >
          <View style={styles.column}>
            {!isHeaderHidden && (
              <View style={[styles.header, isDense && styles.denseHeader]}>
                <AppText role="heading" aria-level={2} variant="dialogTitle" numberOfLines={3} style={styles.title}>
                  {title}
                </AppText>
                <IconButton icon="close" label={strings.common.close} onPress={onDismiss} />
              </View>
            )}
            {isScrollable ? (
              <FormScrollView contentStyle={styles.content}>{children}</FormScrollView>
            ) : (
              <View style={[styles.content, styles.shrinkable]}>{children}</View>
            )}
            <View style={[styles.footer, isDense && styles.denseFooter]}>{footer}</View>
          </View>
          {aside && (
            <ScrollView style={styles.column} contentContainerStyle={styles.content}>
              {aside}
            </ScrollView>
          )}
        </View>
      </KeyboardAvoidingView>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: { ...StyleSheet.absoluteFill, alignItems: 'center', pointerEvents: 'box-none' },
  sheetContainer: { justifyContent: 'flex-end' },
  centeredContainer: { justifyContent: 'center' },
  frame: {
    width: '100%',
    flexShrink: 1,
    flexDirection: 'row',
    borderRadius: RADIUS.card,
    backgroundColor: colors.elevated,
    boxShadow: shadows.popover,
  },
  column: { flex: 1 },
  sheet: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingTop: SPACING.md,
    paddingLeft: SPACING.xl,
    paddingRight: SPACING.sm,
  },
  denseHeader: { paddingTop: SPACING.xs },
  title: { flex: 1, paddingVertical: SPACING.sm },
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.xl, paddingVertical: SPACING.xs },
  shrinkable: { flexShrink: 1 },
  footer: { paddingHorizontal: SPACING.xl, paddingTop: SPACING.md, paddingBottom: SPACING.lg },
  denseFooter: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
}));
