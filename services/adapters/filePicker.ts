import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilePicker } from './types';

export const deviceFilePicker: FilePicker = {
  async pickSpreadsheet() {
    // On Android the picker would copy on the main thread, whatever the file's size, into a directory
    // that Expo Go may not read. There the document is read in place, through its content:// address.
    const isCopy = Platform.OS !== 'android';
    // No type filter: file providers report bank exports under many types, and the content decides.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: isCopy });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return {
      name: asset.name,
      size: asset.size ?? file.size,
      readBytes: () => file.bytes(),
      release() {
        if (isCopy && file.exists) file.delete();
      },
    };
  },
};
