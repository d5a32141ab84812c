import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { OutlineDialog } from '@/components/outline/OutlineDialog';
import { ShiftDialog } from '@/components/reshape/ShiftDialog';
import { MenuButton } from '@/components/ui/MenuButton';
import type { MenuItem } from '@/components/ui/MenuRow';
import { getProject, getTaskTree } from '@/domain/records';
import { isLeaf, type TaskTree } from '@/domain/task-tree';
import { useAppStore, useDictionary } from '@/hooks/use-app-store';
import { useOpenOverlay } from '@/hooks/use-overlay';

import { useProjectMenuItems } from './use-project-menu-items';

interface ProjectMenuButtonProps {
  projectId: string;
  projectName: string;
  tab: 'list' | 'gantt';
  onTasksAdded: (firstTaskId: string) => void;
}

export function ProjectMenuButton({ projectId, projectName, tab, onTasksAdded }: ProjectMenuButtonProps): ReactElement {
  const strings = useDictionary();
  const { store, actions } = useAppStore();
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const createSharedItems = useProjectMenuItems();

  function createExpansionItems(tree: TaskTree): MenuItem[] {
    const parentIds = tree.filter((node) => !isLeaf(node)).map((node) => node.task.id);
    if (parentIds.length === 0) return [];
    const setExpanded = (isExpanded: boolean): unknown =>
      tab === 'list'
        ? actions.setTasksExpanded(parentIds, isExpanded)
        : actions.setChartRowsCollapsed(parentIds, !isExpanded);
    return [
      { label: strings.projects.expandAll, icon: 'unfold-more', onPress: () => setExpanded(true) },
      { label: strings.projects.collapseAll, icon: 'unfold-less', onPress: () => setExpanded(false) },
    ];
  }

  function createItems(): MenuItem[] {
    const { records } = store.getState();
    const tree = getTaskTree(records, projectId);
    const shiftItem: MenuItem = {
      label: strings.shift.title,
      icon: 'update',
      onPress: () => openOverlay(ShiftDialog, { projectId }),
    };
    return [
      {
        label: strings.outline.title,
        icon: 'content-paste',
        onPress: () => openOverlay(OutlineDialog, { projectId, onAdded: onTasksAdded }),
      },
      ...(tree.some((node) => node.range) ? [shiftItem] : []),
      ...createExpansionItems(tree),
      ...createSharedItems(getProject(records, projectId), (copyId) =>
        navigation.dispatch(StackActions.replace('Project', { projectId: copyId })),
      ),
    ];
  }

  return (
    <MenuButton testID="project-menu" label={strings.projects.menu} title={projectName} createItems={createItems} />
  );
}
