import { ConfirmDeleteDialog } from '@/components/ui/ConfirmDeleteDialog';
import type { Project } from '@/domain/schemas';
import { useActions, useDictionary } from '@/hooks/use-app-store';
import { useOpenOverlay } from '@/hooks/use-overlay';

export function useConfirmProjectDeletion(): (project: Project, onDeleted?: () => void) => void {
  const strings = useDictionary();
  const openOverlay = useOpenOverlay();
  const { deleteProject } = useActions();
  return (project, onDeleted) =>
    openOverlay(ConfirmDeleteDialog, {
      title: strings.projects.deleteTitle(project.name),
      message: strings.projects.deleteMessage,
      onConfirm: async () => {
        if (await deleteProject(project.id)) onDeleted?.();
      },
    });
}
