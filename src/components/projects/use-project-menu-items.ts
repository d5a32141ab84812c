import { DuplicateProjectDialog } from '@/components/reshape/DuplicateProjectDialog';
import type { MenuItem } from '@/components/ui/MenuRow';
import type { Project } from '@/domain/schemas';
import { useDictionary } from '@/hooks/use-app-store';
import { useOpenOverlay } from '@/hooks/use-overlay';

import { ProjectEditor } from './ProjectEditor';
import { useConfirmProjectDeletion } from './use-confirm-project-deletion';

/** Returns the items that a project's menu has both on its card and on its screen. */
export function useProjectMenuItems(): (project: Project, onDuplicated?: (projectId: string) => void) => MenuItem[] {
  const strings = useDictionary();
  const openOverlay = useOpenOverlay();
  const confirmDeletion = useConfirmProjectDeletion();
  return (project, onDuplicated) => [
    { label: strings.projects.rename, icon: 'edit', onPress: () => openOverlay(ProjectEditor, { project }) },
    {
      label: strings.structure.duplicateProject,
      icon: 'content-copy',
      onPress: () => openOverlay(DuplicateProjectDialog, { projectId: project.id, onDuplicated }),
    },
    {
      label: strings.projects.deleteProject,
      icon: 'delete-outline',
      isDestructive: true,
      onPress: () => confirmDeletion(project),
    },
  ];
}
