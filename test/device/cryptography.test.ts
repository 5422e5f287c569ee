import { cryptography } from '@/device/cryptography';

jest.mock('expo-crypto', () => require('./support/expoCrypto'));

it('returns the SHA-256 digest as bytes', async () => {
  const digest = await cryptography.computeSha256(Buffer.from('abc'));

  expect(Buffer.from([...digest]).toString('hex')).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
