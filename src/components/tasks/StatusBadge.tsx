import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { Language } from '@/domain/schemas';
import { isLeaf, type TaskNode } from '@/domain/task-tree';
import { useAppState, useAppStore, useDictionary } from '@/hooks/use-app-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { STATUS_TINT_OPACITY, withOpacity } from '@/theme/colors';
import { ICON_SIZE, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

import type { RowLayout } from './row-layout';
import { STATUS_ICONS } from './status-icons';

const BADGE_HEIGHT = 28;
/** Fits the longest label, so a tap does not change the width. */
const BADGE_WIDTHS: Record<Language, number> = { en: 108, ja: 80 };

/** A tap moves a leaf task to the next status. On a parent with subtasks it explains that the status is derived. */
export function StatusBadge({ node, layout }: { node: TaskNode; layout: RowLayout }): ReactElement {
  const strings = useDictionary();
  const styles = useStyles();
  const { actions, services } = useAppStore();
  const language = useAppState((state) => state.settings.language);
  const { task, status } = node;
  const label = strings.statuses[status];
  const height = BADGE_HEIGHT * layout.scale;

  function handlePress(): void {
    if (!isLeaf(node)) return actions.showToast({ message: ({ tasks }) => tasks.derivedStatusNote });
    services.haptics.play('light');
    void actions.cycleTaskStatus(task.id);
  }

  return (
    <Touchable
      testID={`status-badge-${task.id}`}
      aria-label={strings.tasks.statusOf(task.title, label)}
      accessibilityHint={isLeaf(node) ? strings.tasks.cycleStatusHint : strings.tasks.derivedStatusNote}
      onPress={handlePress}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          styles[status],
          { height, width: layout.hasBadgeLabel ? BADGE_WIDTHS[language] * layout.scale : height },
        ]}
      >
        <Icon name={STATUS_ICONS[status]} size={ICON_SIZE.sm} color={status} />
        {layout.hasBadgeLabel && (
          <AppText variant="strongCaption" isScaleLimited numberOfLines={1}>
            {label}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: {
    minWidth: TOUCH_TARGET_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  notStarted: { backgroundColor: withOpacity(colors.notStarted, STATUS_TINT_OPACITY) },
  inProgress: { backgroundColor: withOpacity(colors.inProgress, STATUS_TINT_OPACITY) },
  completed: { backgroundColor: withOpacity(colors.completed, STATUS_TINT_OPACITY) },
}));
