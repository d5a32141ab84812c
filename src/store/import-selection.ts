import { normalizeFileName } from '@/domain/attachment-files';
import { addAttachments, getRemainingCapacity, type StoredFile } from '@/domain/attachment-rules';
import type { Attachment } from '@/domain/schemas';

import { commitChanges } from './commit-changes';
import { importFile, type NamedFile } from './import-file';
import { ImportRefusal, toRefusal } from './import-refusal';
import type { ImportProgress } from './state';
import type { StoreContext } from './store-context';
import { deleteFiles, deleteTemporaryFiles } from './stored-files';

export interface ImportRequest {
  taskId: string;
  /** Selects the picker. The kind of each attachment comes from its bytes. */
  kind: Attachment['kind'];
}

/** The user can delete the task, or all data, while an import is running. */
function hasTask({ store }: StoreContext, taskId: string): boolean {
  return store.getState().records.tasks.has(taskId);
}

function setProgress({ store }: StoreContext, taskId: string, progress: ImportProgress): void {
  store.setState({ activeImport: { taskId, progress } });
}

async function pickFiles({ services, store }: StoreContext, { taskId, kind }: ImportRequest): Promise<NamedFile[]> {
  const capacity = getRemainingCapacity(store.getState().records, taskId);
  if (capacity === 0) throw new ImportRefusal('tooMany', null);

  const sourceFiles = await (kind === 'image'
    ? services.imagePicker.pickImages(taskId, capacity)
    : services.documentPicker.pickPdfs());
  const files = sourceFiles.map((file, index) => ({
    ...file,
    name: normalizeFileName(file.name, `${kind}-${index + 1}`),
  }));
  const firstExcessFile = files[capacity];
  if (firstExcessFile) throw new ImportRefusal('tooMany', firstExcessFile.name);
  return files;
}

/** Commits all of `files` or none. They are processed serially, because a conversion decodes the whole image. */
async function attachFiles(context: StoreContext, taskId: string, files: NamedFile[]): Promise<void> {
  const { services } = context;
  const storedFiles: StoredFile[] = [];
  let isCommitted = false;
  try {
    for (const file of files) {
      setProgress(context, taskId, { completedCount: storedFiles.length, totalCount: files.length });
      try {
        storedFiles.push(await importFile(services, file));
      } catch (error) {
        // "Delete all data" also deletes the files that this import is reading.
        if (hasTask(context, taskId)) throw await toRefusal(error, file.name, services.fileStore);
      }
      if (!hasTask(context, taskId)) return;
    }
    const commit = await commitChanges(context, ({ records }, ruleContext) =>
      addAttachments(records, taskId, storedFiles, ruleContext),
    );
    isCommitted = commit !== null;
    if (isCommitted) services.haptics.play('success');
  } finally {
    const uncommittedUris = isCommitted ? [] : storedFiles.map((file) => file.localUri);
    await deleteFiles(services.fileStore, uncommittedUris);
  }
}

/** Opens a picker and attaches its selection. Resolves with the refusal if there is one to show, and never rejects. */
export async function importSelection(context: StoreContext, request: ImportRequest): Promise<ImportRefusal | null> {
  const { fileStore } = context.services;
  const { taskId } = request;
  setProgress(context, taskId, 'picking');
  try {
    const files = await pickFiles(context, request);
    if (files.length > 0) await attachFiles(context, taskId, files);
    return null;
  } catch (error) {
    return hasTask(context, taskId) ? await toRefusal(error, null, fileStore) : null;
  } finally {
    await deleteTemporaryFiles(fileStore);
    context.store.setState({ activeImport: null });
  }
}
