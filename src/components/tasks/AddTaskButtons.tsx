import type { ReactElement } from 'react';

import { OutlineDialog } from '@/components/outline/OutlineDialog';
import { Button } from '@/components/ui/Button';
import { useDictionary } from '@/hooks/use-app-store';
import { useOpenOverlay } from '@/hooks/use-overlay';
import { useProjectView } from '@/hooks/use-project-view';

/** The two ways to fill a project that has no tasks, as the children of an EmptyState. */
export function AddTaskButtons(): ReactElement {
  const strings = useDictionary();
  const openOverlay = useOpenOverlay();
  const { projectId, openComposer, revealTask } = useProjectView();
  return (
    <>
      <Button label={strings.tasks.newTask} icon="add" variant="primary" onPress={openComposer} />
      <Button
        label={strings.outline.title}
        icon="content-paste"
        variant="translucent"
        onPress={() => openOverlay(OutlineDialog, { projectId, onAdded: revealTask })}
      />
    </>
  );
}
