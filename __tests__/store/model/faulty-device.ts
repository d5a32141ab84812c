import { createFakeKeyValueStore, DISK_FULL_ERROR } from '../../fakes/key-value-store';
import { createMemoryFileStore } from '../../fakes/memory-file-store';

const PARTIAL_FILE_BYTES = 1;

export const EMPTY_DISK = { entries: new Map(), files: new Map() };

/**
 * Services on a copy of `disk`, whose storage and file calls can be interrupted. A fault is `{ type, callIndex }`:
 *
 * - `error` rejects that call, and `diskFull` rejects it and every later one.
 * - `crashBefore` and `crashAfter` copy the disk at that call to `crashDisk`. The action then runs to its end, which shows
 *   what it would have acknowledged.
 */
export function createFaultyDevice(disk, generateId) {
  const keyValueStore = createFakeKeyValueStore(Object.fromEntries(disk.entries));
  const fileStore = createMemoryFileStore(disk.files);
  let fault = null;
  let callCount = 0;

  const device = {
    /** The names of the methods that have rejected since `setFault`. */
    failedMethods: [],
    crashDisk: null,
    pickedFileCount: 0,
    copyDisk: () => ({ entries: new Map(keyValueStore.entries), files: new Map(fileStore.files) }),
    setFault(nextFault) {
      fault = nextFault;
      callCount = 0;
      device.failedMethods = [];
    },
  };

  async function callWithFault(methodName, method, args) {
    const callIndex = callCount++;
    const isAffected = fault?.type === 'diskFull' ? callIndex >= fault.callIndex : callIndex === fault?.callIndex;
    if (!isAffected) return method(...args);

    if (methodName === 'copyFile') fileStore.files.set(args[1], PARTIAL_FILE_BYTES);
    if (fault.type === 'error' || fault.type === 'diskFull') {
      device.failedMethods.push(methodName);
      throw fault.type === 'diskFull' ? DISK_FULL_ERROR : new Error(`Injected failure of ${methodName}`);
    }
    const diskBefore = device.copyDisk();
    const result = await method(...args);
    device.crashDisk = fault.type === 'crashBefore' ? diskBefore : device.copyDisk();
    return result;
  }

  function injectFaults(service) {
    const methods = Object.entries(service).filter(([, value]) => typeof value === 'function');
    return Object.fromEntries(methods.map(([name, method]) => [name, (...args) => callWithFault(name, method, args)]));
  }

  const pickFiles = async () => Array.from({ length: device.pickedFileCount }, () => ({ uri: 'file:///picked.pdf' }));
  device.services = {
    keyValueStore: injectFaults(keyValueStore),
    fileStore: injectFaults(fileStore),
    imagePicker: { pickImages: pickFiles },
    documentPicker: { pickPdfs: pickFiles },
    haptics: { play() {} },
    deviceLocale: { languageCode: 'en', regionCode: 'US' },
    generateId,
  };
  return device;
}
