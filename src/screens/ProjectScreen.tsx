import { type ReactElement, type ReactNode, useEffect } from 'react';

import { ProjectViewProvider } from '@/components/projects/ProjectViewProvider';
import { TaskEditorHost } from '@/components/task-detail/TaskEditorHost';
import { Screen } from '@/components/ui/Screen';
import type { TaskDraft } from '@/domain/schemas';
import { useAppState } from '@/hooks/use-app-store';
import { ProjectViewContext } from '@/hooks/use-project-view';
import { useRequiredContext } from '@/hooks/use-required-context';
import { ProjectTabs } from '@/navigation/ProjectTabs';
import type { RootScreenProps } from '@/navigation/routes';

function ProjectTaskEditorHost({ draft, children }: { draft?: TaskDraft; children: ReactNode }): ReactElement {
  const { revealTask } = useRequiredContext(ProjectViewContext, 'ProjectViewProvider');
  return (
    <TaskEditorHost hasTabBar initialDraft={draft} onTaskAdded={revealTask}>
      {children}
    </TaskEditorHost>
  );
}

export function ProjectScreen({ route, navigation }: RootScreenProps<'Project'>): ReactElement {
  const { projectId, chartTarget, draft } = route.params;
  const isDeleted = useAppState((state) => !state.records.projects.has(projectId));

  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  return (
    <Screen isEdgeToEdge>
      {!isDeleted && (
        <ProjectViewProvider projectId={projectId} initialTaskId={chartTarget?.taskId}>
          <ProjectTaskEditorHost draft={draft}>
            <ProjectTabs initialTab={chartTarget ? 'Gantt' : 'List'} />
          </ProjectTaskEditorHost>
        </ProjectViewProvider>
      )}
    </Screen>
  );
}
