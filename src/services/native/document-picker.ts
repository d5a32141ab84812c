import { getDocumentAsync } from 'expo-document-picker';

import type { DocumentPicker } from '@/services/pickers';

export const nativeDocumentPicker: DocumentPicker = {
  async pickPdfs() {
    // Without the cache copy Android returns a content:// URI, which copies as an empty file if its provider streams it.
    const { assets } = await getDocumentAsync({ type: 'application/pdf', multiple: true, copyToCacheDirectory: true });
    return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
  },
};
