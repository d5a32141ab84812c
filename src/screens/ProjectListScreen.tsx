import type { ReactElement } from 'react';

import { OutlineDialog } from '@/components/outline/OutlineDialog';
import { ProjectHeader } from '@/components/projects/ProjectHeader';
import { NoResults } from '@/components/tasks/NoResults';
import { TaskList } from '@/components/tasks/TaskList';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useDictionary } from '@/hooks/use-app-store';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { useProjectView } from '@/hooks/use-project-view';

function NoTasks(): ReactElement {
  const strings = useDictionary();
  const openOverlay = useOpenOverlay();
  const { projectId, openComposer, revealTask } = useProjectView();
  return (
    <EmptyState icon="playlist-add" title={strings.tasks.emptyTitle} message={strings.tasks.emptyMessage}>
      <Button label={strings.tasks.newTask} icon="add" variant="primary" onPress={openComposer} />
      <Button
        label={strings.outline.title}
        icon="content-paste"
        variant="translucent"
        onPress={() => openOverlay(OutlineDialog, { projectId, onAdded: revealTask })}
      />
    </EmptyState>
  );
}

export function ProjectListScreen(): ReactElement {
  const { tree, visibleTree } = useProjectView();
  const emptyState = tree.length === 0 ? <NoTasks /> : <NoResults />;
  return (
    <>
      <ProjectHeader tab="list" />
      {visibleTree.length > 0 ? <TaskList /> : emptyState}
    </>
  );
}
