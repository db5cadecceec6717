import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import type { Cryptography } from './types';

export const deviceCryptography: Cryptography = {
  createId: () => randomUUID().toLowerCase(),
  hashTexts: (texts) =>
    Promise.all(texts.map((text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text))),
};
