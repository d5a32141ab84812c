import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDefaultSettings } from '@/domain/settings';
import type { Services } from '@/services/services';
import { createPageTables } from '@/storage/commit';

import { type AppActions, createAppActions } from './app-actions';
import { type AttachmentActions, createAttachmentActions } from './attachment-actions';
import { createProjectActions, type ProjectActions } from './project-actions';
import { createScheduleActions, type ScheduleActions } from './schedule-actions';
import { createSettingsActions, type SettingsActions } from './settings-actions';
import { type AppState, createInitialState } from './state';
import type { StoreContext } from './store-context';
import { createStructureActions, type StructureActions } from './structure-actions';
import { createTaskActions, type TaskActions } from './task-actions';

export type Actions = AppActions &
  SettingsActions &
  ProjectActions &
  TaskActions &
  ScheduleActions &
  StructureActions &
  AttachmentActions;

export interface AppStore {
  store: StoreApi<AppState>;
  actions: Actions;
  services: Services;
}

export function createAppStore(services: Services): AppStore {
  const store = createStore<AppState>(() => createInitialState(createDefaultSettings(services.deviceLocale)));
  const context: StoreContext = { services, store, storageLock: new Mutex(), pageTables: createPageTables() };
  const actions: Actions = {
    ...createAppActions(context),
    ...createSettingsActions(context),
    ...createProjectActions(context),
    ...createTaskActions(context),
    ...createScheduleActions(context),
    ...createStructureActions(context),
    ...createAttachmentActions(context),
  };
  return { store, actions, services };
}
