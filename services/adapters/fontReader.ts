import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import type { FontReader } from './types';

export const deviceFontReader: FontReader = {
  async readFontBase64(assetModule) {
    // An Android release keeps fonts inside the package. `downloadAsync` copies one to the cache.
    const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
    if (!localUri) throw new Error(`Font asset ${name} has no localUri`);
    return new File(localUri).base64();
  },
};
