import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { STATUS_ICONS } from '@/components/tasks/status-icons';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { OutlineError } from '@/domain/outline/outline-types';
import type { TaskNode } from '@/domain/task-tree';
import { useDictionary } from '@/hooks/use-app-store';
import { createThemedStyles } from '@/hooks/use-theme';
import { BORDER_WIDTH, ICON_SIZE, RADIUS, SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

export const OutlineTaskRow = memo(function OutlineTaskRow({ node }: { node: TaskNode }): ReactElement {
  const strings = useDictionary();
  const styles = useStyles();
  const { task, status, range } = node;
  const isSubtask = task.parentId !== null;
  const dateText = range && strings.dates.formatRange(range);
  const description = strings.common.joinDetails([task.title, strings.statuses[status], dateText]);

  return (
    <View
      accessible
      role="group"
      aria-label={isSubtask ? strings.outline.subtaskLabel(description) : description}
      style={[styles.taskRow, isSubtask && styles.subtaskRow]}
    >
      <Icon name={STATUS_ICONS[status]} color={status} />
      <View style={styles.text}>
        <AppText variant={isSubtask ? 'body' : 'strongBody'} numberOfLines={2}>
          {task.title}
        </AppText>
        {dateText !== null && (
          <AppText variant="caption" color="secondaryText">
            {dateText}
          </AppText>
        )}
      </View>
      {task.memo !== '' && <Icon name="notes" size={ICON_SIZE.sm} />}
    </View>
  );
});

interface OutlineErrorRowProps {
  error: OutlineError;
  onSelect: (error: OutlineError) => void;
}

export const OutlineErrorRow = memo(function OutlineErrorRow({ error, onSelect }: OutlineErrorRowProps): ReactElement {
  const { outline } = useDictionary();
  const styles = useStyles();
  return (
    <Touchable accessibilityHint={outline.selectErrorHint} onPress={() => onSelect(error)} style={styles.errorRow}>
      <Icon name="error-outline" color="danger" />
      <View style={styles.text}>
        <AppText variant="strongBody" numberOfLines={2}>
          {outline.errorLocation(error.lineNumber, error.value)}
        </AppText>
        <AppText>{outline.errors[error.code]}</AppText>
      </View>
      <Icon name="edit" />
    </Touchable>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  taskRow: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs + SPACING.xxs,
    borderTopWidth: BORDER_WIDTH.thin,
    borderColor: colors.divider,
  },
  subtaskRow: { marginLeft: ICON_SIZE.md + SPACING.sm },
  errorRow: {
    flexDirection: 'row',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADIUS.field,
    backgroundColor: colors.dangerTint,
  },
  text: { flex: 1 },
}));
