import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FADE_IN, FADE_OUT } from '@/components/ui/animations';
import { findTaskNode } from '@/domain/records';
import { useAppState } from '@/hooks/use-app-store';
import { useBottomSafeInset } from '@/hooks/use-keyboard';
import { createThemedStyles } from '@/hooks/use-theme';
import { useWindowLayout } from '@/hooks/use-window-layout';
import { RADIUS, SPACING } from '@/theme/metrics';

import { TaskDetail } from './TaskDetail';

export const DOCKED_MARGIN = SPACING.md;

interface TaskDetailPaneProps {
  taskId: string;
  /** Null if the detail covers the screen. */
  dockedWidth: number | null;
}

/** One view for both presentations, so that rotation keeps the inputs, their focus and the scroll position. */
export function TaskDetailPane({ taskId, dockedWidth }: TaskDetailPaneProps): ReactElement | null {
  const styles = useStyles();
  const node = useAppState((state) => findTaskNode(state.records, taskId));
  const { width: windowWidth, isShort } = useWindowLayout();
  const { top, left, right } = useSafeAreaInsets();
  const bottom = useBottomSafeInset();
  if (!node) return null;

  const frameStyle =
    dockedWidth === null
      ? [styles.covering, { paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: bottom }]
      : [
          styles.docked,
          {
            width: dockedWidth,
            marginTop: top + (isShort ? SPACING.xs : SPACING.xxl),
            marginRight: right + DOCKED_MARGIN,
            marginBottom: Math.max(bottom, isShort ? SPACING.xs : DOCKED_MARGIN),
          },
        ];
  return (
    <Animated.View entering={FADE_IN} exiting={dockedWidth === null ? FADE_OUT : undefined} style={frameStyle}>
      <TaskDetail key={taskId} node={node} width={dockedWidth ?? windowWidth - left - right} />
    </Animated.View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  covering: { ...StyleSheet.absoluteFill, backgroundColor: colors.card },
  docked: { borderRadius: RADIUS.card, backgroundColor: colors.card, boxShadow: shadows.card },
}));
