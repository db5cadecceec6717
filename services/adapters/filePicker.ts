import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from './types';

export const deviceFilePicker: FilePicker = {
  async pickSpreadsheet() {
    // No type filter: file providers report bank exports under many types, and the content decides.
    // The copy in the cache has a file:// address on both platforms, also for a cloud document.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      size: file.size,
      readBytes: () => file.bytes(),
      release() {
        if (file.exists) file.delete();
      },
    };
  },
};
