import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { STATUS_ICONS } from '@/components/tasks/status-icons';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import type { ItemRow } from '@/domain/gantt/rows';
import { useTheme } from '@/hooks/use-theme';
import { mixColors } from '@/theme/colors';
import { BORDER_WIDTH, ICON_SIZE, RADIUS, SPACING } from '@/theme/metrics';

const SUMMARY_BAR_HEIGHT = 10;
const TASK_TINT_RATIO = 0.26;
const SUMMARY_TINT_RATIO = 0.45;
/** A narrower bar is solid, because its border would leave no room for the tint. */
const MIN_TINTED_WIDTH = 12;
const MIN_ICON_WIDTH = 20;
/** Up to this width the icon is centered. */
const MAX_CENTERED_WIDTH = 36;

interface BarShapeProps {
  row: ItemRow;
  /** Decides how much detail the bar has. The bar itself stretches to its parent's width. */
  width: number;
  height: number;
  /** The solid part of a summary bar. */
  completedWidth: number;
  content: 'iconAndTitle' | 'icon' | 'none';
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** The status icon and title of a task bar, as the children of a flex row. */
export function BarContent({ row, hasTitle }: { row: ItemRow; hasTitle: boolean }): ReactElement {
  return (
    <>
      <Icon name={STATUS_ICONS[row.status]} size={ICON_SIZE.sm} color={row.status} />
      {hasTitle && (
        <AppText variant="strongCaption" isScaleLimited numberOfLines={1} style={styles.title}>
          {row.title}
        </AppText>
      )}
    </>
  );
}

/** Draws a task bar, or the thin bar of a row that summarizes other tasks. */
export function BarShape({ row, width, height, completedWidth, content, style, testID }: BarShapeProps): ReactElement {
  const { colors } = useTheme();
  const color = colors[row.status];

  if (row.progress) {
    const remainderColor = row.status === 'inProgress' ? mixColors(colors.card, color, SUMMARY_TINT_RATIO) : color;
    return (
      <View testID={testID} style={[styles.summary, { backgroundColor: remainderColor }, style]}>
        {completedWidth > 0 && <View style={{ width: completedWidth, backgroundColor: color }} />}
      </View>
    );
  }
  if (width < MIN_TINTED_WIDTH) {
    return <View testID={testID} style={[styles.solid, { height, backgroundColor: color }, style]} />;
  }
  const backgroundColor = mixColors(colors.card, color, TASK_TINT_RATIO);
  const alignment = width <= MAX_CENTERED_WIDTH ? styles.centered : styles.padded;
  return (
    <View testID={testID} style={[styles.task, alignment, { height, borderColor: color, backgroundColor }, style]}>
      {content !== 'none' && width >= MIN_ICON_WIDTH && <BarContent row={row} hasTitle={content === 'iconAndTitle'} />}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { height: SUMMARY_BAR_HEIGHT, flexDirection: 'row', borderRadius: RADIUS.field, overflow: 'hidden' },
  solid: { borderRadius: RADIUS.field / 2 },
  task: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    borderWidth: BORDER_WIDTH.medium,
    borderRadius: RADIUS.field,
    // The icon and title unmount during a drag, so the bar itself must be the touch's target.
    pointerEvents: 'box-only',
  },
  centered: { justifyContent: 'center' },
  padded: { paddingLeft: SPACING.sm - BORDER_WIDTH.medium, paddingRight: SPACING.xxs },
  title: { flexShrink: 1 },
});
