import { applyChanges } from '@/domain/change-set';
import { EMPTY_RECORDS } from '@/domain/records';
import { createAppStore } from '@/store/create-app-store';

import { createEntries } from './plans';
import { createFakeServices } from '../fakes/services';

export function createRecords(...plans) {
  return applyChanges(EMPTY_RECORDS, {
    projects: { put: plans.map((plan) => plan.project) },
    tasks: { put: plans.flatMap((plan) => plan.tasks) },
  });
}

/** Creates and loads a store. A second call with the same `services` is a restart. */
export async function loadStore(services = createFakeServices()) {
  const appStore = createAppStore(services);
  await appStore.actions.load();
  return { ...appStore, getState: appStore.store.getState };
}

export function loadStoreWithPlans(...plans) {
  return loadStore(createFakeServices({ entries: createEntries(plans) }));
}

/** Reads the records of every page of a collection, as stored. */
export function readStoredRecords({ keyValueStore }, collectionName) {
  return [...keyValueStore.entries]
    .filter(([key]) => key.split(':')[0] === collectionName)
    .flatMap(([, json]) => JSON.parse(json));
}

export function readStoredTask(services, title) {
  return readStoredRecords(services, 'tasks').find((task) => task.title === title);
}
