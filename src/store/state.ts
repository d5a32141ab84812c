import { type EpochDay, getLocalDay } from '@/domain/dates';
import { EMPTY_RECORDS, type Records } from '@/domain/records';
import type { Settings } from '@/domain/schemas';
import { DICTIONARIES, type Dictionary, type Message } from '@/i18n/dictionaries';

export interface ToastAction {
  label: Message;
  run: () => unknown;
}

export interface Toast {
  message: Message;
  isError?: boolean;
  /** Actions refer to the current tasks, so any change to tasks dismisses a toast that has them. */
  actions?: readonly ToastAction[];
}

/** `picking` also covers the time in which the picker copies the selection. */
export type ImportProgress = 'picking' | { completedCount: number; totalCount: number };

export interface AppState {
  loadStatus: 'loading' | 'ready' | 'readFailed' | 'newerFormat';
  records: Records;
  settings: Settings;
  dictionary: Dictionary;
  /** The number of stored records and pages that could not be loaded. */
  skippedCount: number;
  today: EpochDay;
  toast: Toast | null;
  /** The rows that the user collapsed in a project's chart. Not stored. */
  collapsedChartRowIds: ReadonlySet<string>;
  /** The attachment import that is running. It continues if its task is closed. */
  activeImport: { taskId: string; progress: ImportProgress } | null;
}

/** The dictionary always follows `settings.language`. */
export function createSettingsState(settings: Settings): Pick<AppState, 'settings' | 'dictionary'> {
  return { settings, dictionary: DICTIONARIES[settings.language] };
}

export function createInitialState(settings: Settings): AppState {
  return {
    loadStatus: 'loading',
    records: EMPTY_RECORDS,
    ...createSettingsState(settings),
    skippedCount: 0,
    today: getLocalDay(new Date()),
    toast: null,
    collapsedChartRowIds: new Set(),
    activeImport: null,
  };
}
