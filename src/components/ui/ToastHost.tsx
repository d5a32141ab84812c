import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useActions, useAppState, useDictionary } from '@/hooks/use-app-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { useWindowLayout } from '@/hooks/use-window-layout';
import type { Toast, ToastAction } from '@/store/state';
import { CONTROL_ROW_HEIGHT, SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';
import { BOTTOM_BAR_HEIGHT, FLOATING_BUTTON_SIZE } from '@/theme/window-layout';

import { FADE_IN, FADE_OUT } from './animations';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SHORT_TIMEOUT_MS = 2_000;
const LONG_TIMEOUT_MS = 5_000;
const MAX_WIDTH = 640;
/** These keep the toast clear of footers, and in a compact window also of the tab bar and the floating button. */
const BOTTOM_OFFSET = TOUCH_TARGET_SIZE + SPACING.xxxl;
const COMPACT_BOTTOM_OFFSET = BOTTOM_BAR_HEIGHT + FLOATING_BUTTON_SIZE + SPACING.xxl;

function ToastPill({ toast }: { toast: Toast }): ReactElement {
  const strings = useDictionary();
  const styles = useStyles();
  const { dismissToast } = useActions();
  const { isCompact } = useWindowLayout();
  const marginBottom = useSafeAreaInsets().bottom + (isCompact ? COMPACT_BOTTOM_OFFSET : BOTTOM_OFFSET);
  const message = toast.message(strings);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timeoutId = setTimeout(dismissToast, toast.actions || toast.isError ? LONG_TIMEOUT_MS : SHORT_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [toast, message, dismissToast]);

  function runAction(action: ToastAction): void {
    dismissToast();
    action.run();
  }

  return (
    <Animated.View
      role="status"
      entering={FADE_IN}
      exiting={FADE_OUT}
      style={[styles.pill, { marginBottom }, toast.actions ? styles.interactive : styles.passive]}
    >
      {toast.isError && <Icon name="error-outline" color="onAction" />}
      <AppText color="onAction" isScaleLimited style={styles.message}>
        {message}
      </AppText>
      {toast.actions && (
        <View style={styles.actions}>
          {toast.actions.map((action, index) => (
            <Touchable key={index} onPress={() => runAction(action)} style={styles.action}>
              <AppText variant="strongBody" color="actionAccent" isScaleLimited>
                {action.label(strings)}
              </AppText>
            </Touchable>
          ))}
        </View>
      )}
    </Animated.View>
  );
}

export function ToastHost(): ReactElement {
  const styles = useStyles();
  const toast = useAppState((state) => state.toast);
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      {toast && <ToastPill toast={toast} />}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.md,
    pointerEvents: 'box-none',
  },
  pill: {
    minHeight: CONTROL_ROW_HEIGHT,
    maxWidth: MAX_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xl,
    borderRadius: CONTROL_ROW_HEIGHT / 2,
    backgroundColor: colors.action,
    boxShadow: shadows.popover,
  },
  interactive: { flexWrap: 'wrap' },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: SPACING.sm },
  actions: { flexDirection: 'row', gap: SPACING.md },
  action: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
}));
