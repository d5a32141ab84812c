import { createContext } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import type { TaskEditor, TaskEditorState } from '@/store/task-editor-store';

import { useRequiredContext } from './use-required-context';
import { useConfirmLeave } from './use-unsaved-changes';

export const TaskEditorContext = createContext<TaskEditor | null>(null);
/** The width of the window that a docked task detail leaves to the screen. */
export const ContentWidthContext = createContext<number | null>(null);

export function useTaskEditor(): TaskEditor {
  return useRequiredContext(TaskEditorContext, 'TaskEditorHost');
}

export function useTaskEditorState<Value>(select: (state: TaskEditorState) => Value): Value {
  return useStore(useTaskEditor().store, select);
}

export function useContentWidth(): number {
  return useRequiredContext(ContentWidthContext, 'TaskEditorHost');
}

export function useOpenTaskId(): string | null {
  return useTaskEditorState((state) => state.openTaskId);
}

export function useIsComposerOpen(): boolean {
  return useTaskEditorState((state) => state.composerTarget !== null);
}

export function useIsTaskOpen(taskId: string): boolean {
  return useTaskEditorState((state) => state.openTaskId === taskId);
}

/** Returns a function that opens a task's detail, or closes it for null, unless the user chooses to keep editing. */
export function useOpenTask(): (taskId: string | null, onDone?: () => void) => void {
  const editor = useTaskEditor();
  const confirmLeave = useConfirmLeave();
  return (taskId, onDone) => {
    if (taskId === editor.store.getState().openTaskId) return onDone?.();
    Keyboard.dismiss();
    confirmLeave({ hasUnsavedChanges: editor.hasUnsavedEdits(), save: editor.save }, () => {
      editor.showTask(taskId);
      onDone?.();
    });
  };
}
