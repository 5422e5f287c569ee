import { callNative } from '@/device/nativeErrors';

it.each([
  ['java.io.IOException: write failed: ENOSPC (No space left on device)', 'STORAGE_FULL'],
  ['You can’t save the file “a” because the volume “Data” is out of space.', 'STORAGE_FULL'],
  ['java.lang.SecurityException: Permission Denial: reading content://a', 'ACCESS_DENIED'],
  ['java.io.FileNotFoundException: /a: open failed: EACCES (Permission denied)', 'ACCESS_DENIED'],
  ['“a” couldn’t be copied because you don’t have permission to access “b”.', 'ACCESS_DENIED'],
  ['java.nio.file.NoSuchFileException: /a', 'FILE_NOT_FOUND'],
  ['The file “permission slip.pdf” doesn’t exist.', 'FILE_NOT_FOUND'],
  ['The file “My phone is out of space.txt” doesn’t exist.', 'FILE_NOT_FOUND'],
  ["File '/Notes/No space left on device' is not readable", 'ACCESS_DENIED'],
  ['java.io.FileNotFoundException: Missing file for primary:ENOSPC.log', 'FILE_NOT_FOUND'],
  ['java.io.IOException: read failed: EIO (I/O error)', 'IO_FAILED'],
])('maps "%s" to %s', async (message, code) => {
  const cause = new Error(message);

  const call = callNative('IO_FAILED', 'readBytes()', () => Promise.reject(cause));

  await expect(call).rejects.toMatchObject({ code, cause });
});
