import type { ReactElement } from 'react';

import { ProjectHeader } from '@/components/projects/ProjectHeader';
import { AddTaskButtons } from '@/components/tasks/AddTaskButtons';
import { NoResults } from '@/components/tasks/NoResults';
import { TaskList } from '@/components/tasks/TaskList';
import { EmptyState } from '@/components/ui/EmptyState';
import { useDictionary } from '@/hooks/use-app-store';
import { useContentBottomInset } from '@/hooks/use-content-bottom-inset';
import { useProjectView } from '@/hooks/use-project-view';

function NoTasks(): ReactElement {
  const strings = useDictionary();
  const bottomInset = useContentBottomInset();
  return (
    <EmptyState
      icon="playlist-add"
      title={strings.tasks.emptyTitle}
      message={strings.tasks.emptyMessage}
      bottomInset={bottomInset}
    >
      <AddTaskButtons />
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
