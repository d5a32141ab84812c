import type { ReactElement } from 'react';

import { useTaskMenuItems } from '@/components/reshape/use-task-menu-items';
import { MenuButton } from '@/components/ui/MenuButton';
import type { TaskNode } from '@/domain/task-tree';
import { useDictionary } from '@/hooks/use-app-store';

import { useConfirmTaskDeletion } from './use-confirm-task-deletion';

export function TaskMenuButton({ node, label }: { node: TaskNode; label: string }): ReactElement {
  const strings = useDictionary();
  const createItems = useTaskMenuItems();
  const confirmDeletion = useConfirmTaskDeletion();
  return (
    <MenuButton
      label={label}
      title={node.task.title}
      createItems={() => [
        ...createItems(node.task.id),
        {
          label: strings.common.delete,
          icon: 'delete-outline',
          isDestructive: true,
          onPress: () => confirmDeletion(node),
        },
      ]}
    />
  );
}
