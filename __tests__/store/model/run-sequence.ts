import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import { createDefaultSettings } from '@/domain/settings';
import { createAppStore } from '@/store/create-app-store';

import { planCall } from './commands';
import { createFaultyDevice, EMPTY_DISK } from './faulty-device';
import {
  assertDiskHolds,
  assertPredictedEffect,
  assertRestoredTasks,
  assertValidStructure,
  listUnreferencedUris,
  toModel,
} from './invariants';

/** Starts the app on a copy of `disk`, and retries if `fault` fails the read. */
async function launchStore(disk, generateId, fault = null) {
  const device = createFaultyDevice(disk, generateId);
  const { store, actions } = createAppStore(device.services);
  device.setFault(fault);
  await actions.load();
  device.setFault(null);
  if (fault && store.getState().loadStatus === 'readFailed') await actions.load();
  assert.equal(store.getState().loadStatus, 'ready');
  assert.equal(store.getState().skippedCount, 0);
  return { device, store, actions, getModel: () => toModel(store.getState()), tasksBeforeUndo: null };
}

/** Asserts that a launch on `disk` finds exactly `model`, and returns the launched app. */
async function launchAndVerify(disk, model, generateId, fault) {
  const app = await launchStore(disk, generateId, fault);
  // deleteAllData stores the language in a second write. If that is lost, the next launch takes the device's language.
  const settings = disk.entries.has('settings')
    ? model.settings
    : createDefaultSettings(app.device.services.deviceLocale);
  assert.deepEqual(app.getModel(), { ...model, settings });

  const diskAfterLaunch = app.device.copyDisk();
  assertDiskHolds(diskAfterLaunch, model);
  if (!fault && disk.entries.has('schemaVersion')) assert.deepEqual(listUnreferencedUris(diskAfterLaunch, model), []);
  return app;
}

/** Undo is the last action of a toast. */
async function runToastAction(app, index) {
  const toastActions = app.store.getState().toast?.actions;
  if (!toastActions) return undefined;
  const toastAction = toastActions[index % toastActions.length];
  const commit = await toastAction.run();
  if (commit && toastAction === toastActions.at(-1)) assertRestoredTasks(app.getModel(), app.tasksBeforeUndo);
  return commit;
}

/** Resolves with whether the app told the user that the action succeeded. */
async function callAction(app, commandName, args) {
  const previousToast = app.store.getState().toast;
  const previousTasks = app.getModel().tasks;
  const result = await (commandName === 'runToastAction'
    ? runToastAction(app, ...args)
    : app.actions[commandName](...args));

  const { toast } = app.store.getState();
  const newToast = toast === previousToast ? null : toast;
  // A follow-up's Undo also reverts the action that offered it.
  if (newToast?.actions && commandName !== 'runToastAction') app.tasksBeforeUndo = previousTasks;
  if (commandName === 'importAttachments') return result === null && !newToast?.isError;
  const isAcknowledged = result !== null && result !== false;
  if (!isAcknowledged) assert(newToast?.isError, `${commandName} failed without an error toast`);
  return isAcknowledged;
}

/** Runs one step and returns the disk and the model that the next launch must find. */
async function runStep(app, step) {
  const { device } = app;
  const previousModel = app.getModel();
  const previousDisk = device.copyDisk();
  const call = planCall(step, previousModel);
  if (!call) return { disk: previousDisk, model: previousModel };

  device.pickedFileCount = step.count;
  // A failed load is injected by `restart`, because the app loads only at launch.
  device.setFault(step.commandName === 'load' ? null : step.fault);
  const isAcknowledged = await callAction(app, step.commandName, call.args);
  const hasFailedCall = device.failedMethods.length > 0;
  const [disk, model] = [device.copyDisk(), app.getModel()];

  assertValidStructure(model);
  if (isAcknowledged) assertPredictedEffect(previousModel, model, call);
  else assert.deepEqual([model, disk.entries], [previousModel, previousDisk.entries]);
  assert(isAcknowledged || hasFailedCall || call.mayBeRejected, `${step.commandName} failed without a fault`);
  if (!device.failedMethods.some((name) => name === 'deleteFile' || name === 'listFiles')) {
    const earlierUris = listUnreferencedUris(previousDisk, previousModel);
    const leakedUris = listUnreferencedUris(disk, model).filter((localUri) => !earlierUris.includes(localUri));
    assert.deepEqual(leakedUris, []);
  }

  if (!device.crashDisk) return { disk, model };
  const isWritten = !isDeepStrictEqual(device.crashDisk.entries, previousDisk.entries);
  return { disk: device.crashDisk, model: isWritten ? model : previousModel };
}

/**
 * After every step, a launch on a copy of the disk must find the acknowledged state. The sequence continues in that new
 * app after a crash, an unload or a `restart`, and otherwise in the old one, so that its page tables and its toast carry over.
 */
export async function runSequence(steps) {
  let idCount = 0;
  const generateId = () => `00000000-0000-4000-8000-${String((idCount += 1)).padStart(12, '0')}`;
  let app = await launchStore(EMPTY_DISK, generateId);
  await app.actions.createProject({ name: 'Kitchen renovation' });

  for (const step of steps) {
    const { disk, model } = await runStep(app, step);
    const restartedApp = await launchAndVerify(disk, model, generateId, step.restart?.fault);
    const hasEnded = app.device.crashDisk !== null || step.commandName === 'unload';
    if (step.restart || hasEnded) app = restartedApp;
  }
}
