import { ConfirmDeleteDialog } from '@/components/ui/ConfirmDeleteDialog';
import type { Attachment } from '@/domain/schemas';
import { useActions, useDictionary } from '@/hooks/use-app-store';
import { useOpenOverlay } from '@/hooks/use-overlay';

/** Returns a function that asks for confirmation and then removes `attachment`. */
export function useConfirmRemoval(attachment: Attachment): () => void {
  const strings = useDictionary();
  const openOverlay = useOpenOverlay();
  const { removeAttachment } = useActions();
  return () =>
    openOverlay(ConfirmDeleteDialog, {
      title: strings.attachments.removeTitle,
      message: strings.attachments.removeMessage(attachment.fileName),
      confirmLabel: strings.attachments.remove,
      onConfirm: () => removeAttachment(attachment.id),
    });
}
