import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import type { TaskNode } from '@/domain/task-tree';
import { useDictionary } from '@/hooks/use-app-store';
import { useTaskEditor } from '@/hooks/use-task-detail';
import { formatFraction } from '@/i18n/numbers';
import { SPACING } from '@/theme/metrics';

export function SubtaskHeading({ parent: { task, subtaskProgress } }: { parent: TaskNode }): ReactElement {
  const strings = useDictionary();
  const { showComposer } = useTaskEditor();
  return (
    <View style={styles.row}>
      <AppText role="heading" aria-level={2} variant="strongBody">
        {strings.tasks.subtasks}
      </AppText>
      <AppText variant="caption" color="secondaryText" style={styles.count}>
        {subtaskProgress && formatFraction(subtaskProgress)}
      </AppText>
      <Chip
        icon="playlist-add"
        label={strings.tasks.addSubtask}
        onPress={() => showComposer({ projectId: task.projectId, parentId: task.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    marginBottom: SPACING.xs,
  },
  count: { flexGrow: 1 },
});
