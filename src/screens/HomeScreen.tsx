import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Agenda } from '@/components/agenda/Agenda';
import { ProjectsTimeline } from '@/components/gantt/ProjectsTimeline';
import { HomeHeader, type HomeTab } from '@/components/home/HomeHeader';
import { ProjectEditor } from '@/components/projects/ProjectEditor';
import { ProjectGrid } from '@/components/projects/ProjectGrid';
import { TaskEditorHost } from '@/components/task-detail/TaskEditorHost';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useAppState, useDictionary } from '@/hooks/use-app-store';
import { useDraftRestoration } from '@/hooks/use-draft-backup';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { useOpenTask } from '@/hooks/use-task-detail';
import type { RootScreenProps } from '@/navigation/routes';

function HomeContent({ navigation }: Pick<RootScreenProps<'Home'>, 'navigation'>): ReactElement {
  const { projects } = useDictionary();
  const openOverlay = useOpenOverlay();
  const openTask = useOpenTask();
  const { top, left } = useSafeAreaInsets();
  const hasProjects = useAppState((state) => state.records.projects.size > 0);
  const [selectedTab, setSelectedTab] = useState<HomeTab>('projects');
  if (!hasProjects && selectedTab !== 'projects') setSelectedTab('projects');
  const tab = hasProjects ? selectedTab : null;

  function selectTab(nextTab: HomeTab): void {
    // The task detail belongs to the Agenda.
    if (nextTab === 'agenda') setSelectedTab(nextTab);
    else openTask(null, () => setSelectedTab(nextTab));
  }

  return (
    <View style={[styles.content, { paddingTop: top, paddingLeft: left }]}>
      <HomeHeader tab={tab} onSelectTab={selectTab} />
      {tab === 'projects' && (
        <ProjectGrid onOpenProject={(projectId) => navigation.navigate('Project', { projectId })} />
      )}
      {tab === 'agenda' && <Agenda />}
      {tab === 'timeline' && (
        <ProjectsTimeline
          onOpenProject={(projectId, taskId) => navigation.navigate('Project', { projectId, chartTarget: { taskId } })}
        />
      )}
      {tab === null && (
        <EmptyState icon="add" title={projects.emptyTitle} message={projects.emptyMessage}>
          <Button
            label={projects.createProject}
            icon="add"
            variant="primary"
            onPress={() => openOverlay(ProjectEditor, {})}
          />
        </EmptyState>
      )}
    </View>
  );
}

export function HomeScreen({ navigation }: RootScreenProps<'Home'>): ReactElement {
  useDraftRestoration();
  return (
    <Screen isEdgeToEdge>
      <TaskEditorHost>
        <HomeContent navigation={navigation} />
      </TaskEditorHost>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
