import type { ReactElement } from 'react';

import { OutlineDialog } from '@/components/outline/OutlineDialog';
import { Button } from '@/components/ui/Button';
import { EmptyState, type EmptyStateProps } from '@/components/ui/EmptyState';
import { useDictionary } from '@/hooks/use-app-store';
import { useTabContentBottomInset } from '@/hooks/use-content-bottom-inset';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { useProjectView } from '@/hooks/use-project-view';

/** The empty state of a project, with the two ways to fill it. */
export function NoTasks(props: Pick<EmptyStateProps, 'icon' | 'title' | 'message'>): ReactElement {
  const strings = useDictionary();
  const openOverlay = useOpenOverlay();
  const { projectId, openComposer, revealTask } = useProjectView();
  const bottomInset = useTabContentBottomInset();
  return (
    <EmptyState {...props} bottomInset={bottomInset}>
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
