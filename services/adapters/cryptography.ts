import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';

import { createThreadYielder } from '@/services/yieldThread';

import type { Cryptography } from './types';

/** Bounds the native calls, and their promises, that are outstanding at once. */
const HASH_BATCH_SIZE = 250;

export const deviceCryptography: Cryptography = {
  createId: () => randomUUID().toLowerCase(),
  async hashTexts(texts) {
    const hashes: string[] = [];
    const yieldThread = createThreadYielder();
    for (let start = 0; start < texts.length; start += HASH_BATCH_SIZE) {
      const batch = texts.slice(start, start + HASH_BATCH_SIZE);
      hashes.push(
        ...(await Promise.all(batch.map((text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text)))),
      );
      await yieldThread();
    }
    return hashes;
  },
};
