import { Paths } from 'expo-file-system';
import { getFreeDiskStorageAsync } from 'expo-file-system/legacy';
import { Platform } from 'react-native';

import { PlatformError, type PlatformErrorCode } from '@/platform/PlatformError';

import { callNative } from './nativeErrors';

const MIN_WRITABLE_BYTES = 4_000_000;

/**
 * `callNative` for a write to app storage. Many calls hide a full disk: Android's `mkdirs` gives no
 * cause, and iOS reports "unable to zip", or a missing file when it could not create one.
 */
export async function callNativeWrite<Result>(
  defaultCode: PlatformErrorCode,
  description: string,
  nativeCall: () => Result | Promise<Result>,
): Promise<Result> {
  try {
    return await callNative(defaultCode, description, nativeCall);
  } catch (error) {
    await assertStorageNotFull(description, error);
    throw error;
  }
}

export async function assertStorageNotFull(description: string, cause?: unknown): Promise<void> {
  // Each platform's other figure counts space that a write cannot use now: purgeable files on iOS,
  // and reserved blocks on Android.
  const writableBytes =
    Platform.OS === 'ios' ? Paths.availableDiskSpace : await getFreeDiskStorageAsync();
  if (writableBytes < MIN_WRITABLE_BYTES) {
    const message = `${description} left writableBytes at ${writableBytes}`;
    throw new PlatformError('STORAGE_FULL', message, cause);
  }
}
