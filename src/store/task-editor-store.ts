import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TaskPosition } from '@/domain/date-presets';
import { findTaskNode, type Records } from '@/domain/records';
import {
  type FieldErrors,
  findFieldErrors,
  type Task,
  type TaskDraft,
  type TaskFields,
  taskFieldsSchema,
} from '@/domain/schemas';
import { dropSupersededEdits, getEffectiveEdits, type TaskEdits } from '@/domain/task-edits';

import type { AppStore } from './create-app-store';

/** The unsaved state of one screen's task detail and composer. It outlives their views, so rotation loses nothing. */
export interface TaskEditorState {
  openTaskId: string | null;
  edits: TaskEdits;
  errors: FieldErrors<TaskFields> | null;
  submitCount: number;
  composerTarget: TaskPosition | null;
}

export interface TaskEditor {
  store: StoreApi<TaskEditorState>;
  /** Discards any edits. Null closes the detail. */
  showTask(taskId: string | null): void;
  edit(edits: TaskEdits): void;
  hasUnsavedEdits(): boolean;
  /** Writes only the edited fields. Resolves with false, and keeps the edits, if they are invalid or the write fails. */
  save(): Promise<boolean>;
  /** Null closes the composer. */
  showComposer(target: TaskPosition | null): void;
  /** Follows changes that other controls make to the tasks. Returns the unsubscribe function. */
  subscribeToRecords(): () => void;
}

export function createTaskEditor(
  { store: appStore, actions, services }: AppStore,
  initialDraft?: TaskDraft,
): TaskEditor {
  const store = createStore<TaskEditorState>(() => ({
    openTaskId: initialDraft?.taskId ?? null,
    edits: initialDraft?.edits ?? {},
    errors: null,
    submitCount: 0,
    composerTarget: null,
  }));

  function showTask(openTaskId: string | null): void {
    store.setState({ openTaskId, edits: {}, errors: null });
  }

  function getDraft(): { task: Task; edits: TaskEdits } | null {
    const { openTaskId, edits } = store.getState();
    const task = openTaskId === null ? undefined : appStore.getState().records.tasks.get(openTaskId);
    return task ? { task, edits: getEffectiveEdits(task, edits) } : null;
  }

  function hasUnsavedEdits(): boolean {
    return Object.keys(getDraft()?.edits ?? {}).length > 0;
  }

  function validateDraft(): FieldErrors<TaskFields> | null {
    const draft = getDraft();
    return draft && findFieldErrors(taskFieldsSchema, { ...draft.task, ...draft.edits });
  }

  function setEdits(edits: TaskEdits): void {
    store.setState({ edits });
    // Errors first appear on Save, and from then on follow each edit.
    if (store.getState().errors) store.setState({ errors: validateDraft() });
  }

  async function save(): Promise<boolean> {
    const draft = getDraft();
    if (!draft || !hasUnsavedEdits()) return true;
    const errors = validateDraft();
    store.setState(({ submitCount }) => ({ errors, submitCount: submitCount + 1 }));
    if (errors) {
      services.haptics.play('error');
      return false;
    }
    const commit = await actions.updateTask(draft.task.id, draft.edits);
    if (commit) services.haptics.play('success');
    return commit !== null;
  }

  function updateComposerTarget({ projects, tasks }: Records): void {
    const { composerTarget: target } = store.getState();
    if (!target) return;
    if (!projects.has(target.projectId)) store.setState({ composerTarget: null });
    // If the parent was deleted or became a subtask, the typed title stays, for a parent task.
    else if (target.parentId && tasks.get(target.parentId)?.parentId !== null)
      store.setState({ composerTarget: { ...target, parentId: null } });
  }

  function updateDraft(records: Records, oldRecords: Records): void {
    const { openTaskId, edits } = store.getState();
    if (openTaskId === null) return;
    const [oldNode, node] = [findTaskNode(oldRecords, openTaskId), findTaskNode(records, openTaskId)];
    if (!node) showTask(null);
    else if (oldNode && node !== oldNode) setEdits(dropSupersededEdits(edits, oldNode.task, node));
  }

  return {
    store,
    showTask,
    edit: (edits) => setEdits({ ...store.getState().edits, ...edits }),
    hasUnsavedEdits,
    save,
    showComposer: (composerTarget) => store.setState({ composerTarget }),
    subscribeToRecords: () =>
      appStore.subscribe((state, oldState) => {
        updateComposerTarget(state.records);
        updateDraft(state.records, oldState.records);
      }),
  };
}
