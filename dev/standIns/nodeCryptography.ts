import { hash, randomUUID } from 'node:crypto';

import type { Cryptography } from '@/services/adapters/types';

export const nodeCryptography: Cryptography = {
  createId: () => randomUUID(),
  hashTexts: async (texts) => texts.map((text) => hash('sha256', text)),
};
