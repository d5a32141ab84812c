import { getPendingResultAsync, launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import type { ImagePicker } from '@/services/pickers';

const NO_SELECTION_LIMIT = 0;

export const nativeImagePicker: ImagePicker = {
  async requestAccess() {
    const { granted, accessPrivileges } = await requestMediaLibraryPermissionsAsync();
    if (!granted) return 'denied';
    return accessPrivileges === 'limited' ? 'limited' : 'granted';
  },
  async pickImages(maxCount) {
    const result = await launchImageLibraryAsync({
      mediaTypes: ['images'],
      allowsMultipleSelection: true,
      orderedSelection: true,
      // Where Android's picker cannot enforce a limit, the library drops the excess files without reporting it.
      selectionLimit: Platform.OS === 'ios' ? maxCount : NO_SELECTION_LIMIT,
      // At quality 1 both platforms copy the original bytes.
      quality: 1,
    });
    // Android keeps a selection if it destroyed the activity during a pick. Reading it also clears it, so it is read
    // after every pick: otherwise an unrelated cancellation could deliver it much later.
    const pendingResult = await getPendingResultAsync();
    const pendingAssets = pendingResult && 'assets' in pendingResult ? pendingResult.assets : null;
    const assets = result.assets ?? pendingAssets ?? [];
    return assets.map(({ uri, fileName, width, height }) => ({ uri, name: fileName, width, height }));
  },
};
