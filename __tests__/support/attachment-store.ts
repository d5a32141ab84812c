import { getTaskAttachments } from '@/domain/records';

import { createEntries, createPlan } from './plans';
import { loadStore } from './store';
import { createFakeServices } from '../fakes/services';

/** Loads a store whose parent task "Design" has the subtask "Sketch". The returned functions act on "Sketch". */
export async function loadAttachmentStore(serviceOverrides = {}) {
  const plan = createPlan([{ title: 'Design', subtasks: [{ title: 'Sketch' }] }]);
  const app = await loadStore(createFakeServices({ entries: createEntries([plan]), ...serviceOverrides }));
  const taskId = plan.ids.Sketch;
  const startImport = (kind) => app.actions.importAttachments({ taskId, kind });
  return {
    ...app,
    plan,
    taskId,
    startImport,
    importImages(...files) {
      app.services.imagePicker.selection = files;
      return startImport('image');
    },
    importPdfs(...files) {
      app.services.documentPicker.selection = files;
      return startImport('pdf');
    },
    listAttachments: () => getTaskAttachments(app.getState().records, taskId),
  };
}
