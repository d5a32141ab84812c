import type { ReactElement } from 'react';

import { ProjectHeader } from '@/components/projects/ProjectHeader';
import { NoResults } from '@/components/tasks/NoResults';
import { NoTasks } from '@/components/tasks/NoTasks';
import { TaskList } from '@/components/tasks/TaskList';
import { useDictionary } from '@/hooks/use-app-store';
import { useProjectView } from '@/hooks/use-project-view';

export function ProjectListScreen(): ReactElement {
  const strings = useDictionary();
  const { tree, visibleTree } = useProjectView();
  const emptyState =
    tree.length === 0 ? (
      <NoTasks icon="playlist-add" title={strings.tasks.emptyTitle} message={strings.tasks.emptyMessage} />
    ) : (
      <NoResults />
    );
  return (
    <>
      <ProjectHeader tab="list" />
      {visibleTree.length > 0 ? <TaskList /> : emptyState}
    </>
  );
}
