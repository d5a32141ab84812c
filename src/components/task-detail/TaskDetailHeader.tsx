import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatTaskPath } from '@/components/tasks/task-path';
import { TaskMenuButton } from '@/components/tasks/TaskMenuButton';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import type { TaskNode } from '@/domain/task-tree';
import { useAppState, useDictionary } from '@/hooks/use-app-store';
import { useOpenTask } from '@/hooks/use-task-detail';
import { ICON_SIZE, SPACING, TOUCH_TARGET_SIZE } from '@/theme/metrics';

/** Names what contains the task: its parent, which a tap opens, and its project if there is no parent or on Home. */
export function TaskDetailHeader({ node }: { node: TaskNode }): ReactElement {
  const strings = useDictionary();
  const openTask = useOpenTask();
  const { projectId, parentId } = node.task;
  const projectName = useAppState(({ records }) => records.projects.get(projectId)?.name ?? '');
  const parentTitle = useAppState(({ records }) => (parentId && records.tasks.get(parentId)?.title) ?? '');
  const namesProject = useRoute().name === 'Home' || parentId === null;
  const name = (
    <AppText variant="strongCaption" color="secondaryText" isScaleLimited numberOfLines={1} style={styles.name}>
      {formatTaskPath(namesProject ? projectName : null, parentTitle)}
    </AppText>
  );

  return (
    <View style={styles.header}>
      {parentId ? (
        <Touchable
          aria-label={strings.tasks.openParent(parentTitle)}
          onPress={() => openTask(parentId)}
          style={styles.container}
        >
          {name}
          <Icon name="chevron-right" size={ICON_SIZE.sm} />
        </Touchable>
      ) : (
        <View style={styles.container}>{name}</View>
      )}
      <TaskMenuButton taskId={node.task.id} title={node.task.title} label={strings.tasks.menu} />
      <IconButton icon="close" label={strings.common.close} onPress={() => openTask(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', paddingLeft: SPACING.xl, paddingRight: SPACING.sm },
  container: { flex: 1, minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center' },
  name: { flexShrink: 1 },
});
