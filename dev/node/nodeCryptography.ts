import { randomUUID, subtle } from 'node:crypto';

import type { Cryptography } from '@/platform/Cryptography';

export const nodeCryptography: Cryptography = {
  createUuid: () => randomUUID(),
  computeSha256: async (bytes) => new Uint8Array(await subtle.digest('SHA-256', bytes)),
};
