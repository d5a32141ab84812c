import type { ReactElement } from 'react';

import { useTaskMenuItems } from '@/components/reshape/use-task-menu-items';
import { MenuButton } from '@/components/ui/MenuButton';
import { useDictionary } from '@/hooks/use-app-store';

import { useConfirmTaskDeletion } from './use-confirm-task-deletion';

export function TaskMenuButton({
  taskId,
  title,
  label,
}: {
  taskId: string;
  title: string;
  label: string;
}): ReactElement {
  const strings = useDictionary();
  const createItems = useTaskMenuItems();
  const confirmDeletion = useConfirmTaskDeletion();
  return (
    <MenuButton
      label={label}
      title={title}
      createItems={() => [
        ...createItems(taskId),
        {
          label: strings.common.delete,
          icon: 'delete-outline',
          isDestructive: true,
          onPress: () => confirmDeletion(taskId),
        },
      ]}
    />
  );
}
