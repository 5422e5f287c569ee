import { CryptoDigestAlgorithm, digest, randomUUID } from 'expo-crypto';

import type { Cryptography } from '@/platform/Cryptography';

export const cryptography: Cryptography = {
  createUuid: randomUUID,
  computeSha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
};
