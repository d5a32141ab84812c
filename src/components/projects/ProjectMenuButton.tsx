import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { OutlineDialog } from '@/components/outline/OutlineDialog';
import { ShiftDialog } from '@/components/reshape/ShiftDialog';
import { MenuButton } from '@/components/ui/MenuButton';
import type { MenuItem } from '@/components/ui/MenuRow';
import type { Project } from '@/domain/schemas';
import { isLeaf } from '@/domain/task-tree';
import { useActions, useDictionary } from '@/hooks/use-app-store';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { useProjectView } from '@/hooks/use-project-view';

import { useProjectMenuItems } from './use-project-menu-items';

export function ProjectMenuButton({ project, tab }: { project: Project; tab: 'list' | 'gantt' }): ReactElement {
  const strings = useDictionary();
  const actions = useActions();
  const navigation = useNavigation();
  const openOverlay = useOpenOverlay();
  const createSharedItems = useProjectMenuItems();
  const { projectId, tree, revealTask } = useProjectView();

  function createExpansionItems(): MenuItem[] {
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
    const shiftItem: MenuItem = {
      label: strings.shift.title,
      icon: 'update',
      onPress: () => openOverlay(ShiftDialog, { projectId }),
    };
    return [
      {
        label: strings.outline.title,
        icon: 'content-paste',
        onPress: () => openOverlay(OutlineDialog, { projectId, onAdded: revealTask }),
      },
      ...(tree.some((node) => node.range) ? [shiftItem] : []),
      ...createExpansionItems(),
      ...createSharedItems(project, (copyId) =>
        navigation.dispatch(StackActions.replace('Project', { projectId: copyId })),
      ),
    ];
  }

  return (
    <MenuButton testID="project-menu" label={strings.projects.menu} title={project.name} createItems={createItems} />
  );
}
