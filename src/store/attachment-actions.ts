import { Mutex } from 'async-mutex';

import { type Commit, commitChanges } from './commit-changes';
import type { ImportRefusal } from './import-refusal';
import { type ImportRequest, importSelection } from './import-selection';
import type { StoreContext } from './store-context';

export interface AttachmentActions {
  /** Opens a picker and attaches the whole selection or nothing. Resolves with the refusal if there is one to show. */
  importAttachments(request: ImportRequest): Promise<ImportRefusal | null>;
  removeAttachment(attachmentId: string): Promise<Commit | null>;
}

export function createAttachmentActions(context: StoreContext): AttachmentActions {
  // A second picker would throw, and the end of one import deletes the temporary files of any other.
  const importLock = new Mutex();
  return {
    async importAttachments(request) {
      if (!importLock.isLocked()) return importLock.runExclusive(() => importSelection(context, request));
      context.store.setState({ toast: { message: (strings) => strings.attachments.importInProgress } });
      return null;
    },
    removeAttachment: (attachmentId) => commitChanges(context, () => ({ attachments: { removeIds: [attachmentId] } })),
  };
}
