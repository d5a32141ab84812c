import { File, Paths } from 'expo-file-system';
import {
  getPendingResultAsync,
  type ImagePickerAsset,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { ImagePicker } from '@/services/pickers';

import { deleteIfExists } from './file-store';

const NO_SELECTION_LIMIT = 0;

/**
 * Holds the task id while the picker is open. If Android destroys the app meanwhile, the library keeps the selection as
 * its pending result, and this file is the only record of the task that it was picked for.
 */
const TASK_ID_FILE_NAME = 'image-pick-task-id';

/** Resolves with null if the user cancels. */
async function launchPicker(maxCount: number): Promise<ImagePickerAsset[] | null> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    orderedSelection: true,
    // Where Android's picker cannot enforce a limit, the library drops the excess files without reporting it.
    selectionLimit: Platform.OS === 'ios' ? maxCount : NO_SELECTION_LIMIT,
    // At quality 1 both platforms copy the original bytes.
    quality: 1,
  });
  return assets;
}

/** Returns the pending result and clears it. The call rejects if the right to read its files has expired. */
async function takePendingAssets(): Promise<ImagePickerAsset[]> {
  const result = await getPendingResultAsync().catch(() => null);
  return result && 'assets' in result ? (result.assets ?? []) : [];
}

export const nativeImagePicker: ImagePicker = {
  async requestAccess() {
    const { granted, accessPrivileges } = await requestMediaLibraryPermissionsAsync();
    if (!granted) return 'denied';
    return accessPrivileges === 'limited' ? 'limited' : 'granted';
  },
  async pickImages(taskId, maxCount) {
    const taskIdFile = new File(Paths.cache, TASK_ID_FILE_NAME);
    const interruptedTaskId = taskIdFile.exists ? await taskIdFile.text() : null;
    // Another task's selection is discarded before the file is overwritten, because this pick can be interrupted too.
    if (interruptedTaskId !== taskId) await takePendingAssets();

    // Awaited because the call is asynchronous from SDK 58.
    await taskIdFile.write(taskId);
    try {
      const assets = (await launchPicker(maxCount)) ?? (await takePendingAssets());
      return assets.map(({ uri, fileName, width, height }) => ({ uri, name: fileName, width, height }));
    } finally {
      deleteIfExists(taskIdFile);
    }
  },
};
