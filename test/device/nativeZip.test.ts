import './support/mockFileSystem';

import { NativeModules } from 'react-native';

import { joinUri } from '@/common/uri';
import { nativeZip } from '@/device/nativeZip';

import { createCodedError, nativeStorage } from './support/nativeStorage';

const nativeModule = {
  zipFiles: jest.fn(),
  zipFilesWithPassword: jest.fn(),
  cancel: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.RNZipArchive = nativeModule;

function zipFiles(overrides = {}) {
  return nativeZip.zipFiles({
    sourceUris: ['file:///a.txt'],
    outputUri: 'file:///batch.zip',
    deflateLevel: 6,
    password: null,
    ...overrides,
  });
}

beforeEach(() => {
  nativeStorage.reset();
  jest.clearAllMocks();
});

it('passes percent-decoded paths to the native module', async () => {
  const name = '世界 #1 %20 [2]+.txt';

  await zipFiles({ sourceUris: [joinUri('file:///in', name)], outputUri: 'file:///a%20b.zip' });

  expect(nativeModule.zipFiles).toHaveBeenCalledWith([`/in/${name}`], '/a b.zip', 6);
});

it('encrypts with AES-256 at the requested level', async () => {
  await zipFiles({ password: 'secret', deflateLevel: 0 });

  expect(nativeModule.zipFilesWithPassword.mock.calls).toEqual([
    [['/a.txt'], '/batch.zip', 'secret', 'AES-256', 0],
  ]);
});

it('keeps the password out of an error message', async () => {
  nativeModule.zipFilesWithPassword.mockRejectedValueOnce(createCodedError('ERR_ZIP'));

  const error = await zipFiles({ password: 'secret' }).catch((reason) => reason);

  expect(error.message).not.toContain('secret');
});

it.each([
  [1_000_000_000, 'NATIVE_ZIP_FAILED'],
  [0, 'STORAGE_FULL'],
])('maps an unexplained failure with %d free bytes to %s', async (freeBytes, expectedCode) => {
  nativeStorage.writableBytes = freeBytes;
  nativeModule.zipFiles.mockRejectedValueOnce(createCodedError('ERR_ZIP', 'unable to zip'));

  await expect(zipFiles()).rejects.toHaveProperty('code', expectedCode);
});

it('cancels the native job', () => {
  nativeZip.cancelJob();

  expect(nativeModule.cancel).toHaveBeenCalledTimes(1);
});
