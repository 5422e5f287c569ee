import { shareAsync } from 'expo-sharing';

import type { FileExporter } from '@/platform/FileExporter';
import { PlatformError } from '@/platform/PlatformError';

import { readFileInfo } from './files/readFileInfo';
import { saveToDirectory } from './files/saveToDirectory';
import { callNative } from './nativeErrors';

// iOS refuses a sheet while another is appearing, and never settles a refused call. The guard
// expires so that one such call cannot block every later one.
const SHEET_PRESENTATION_MS = 2_000;

export function createFileExporter(): FileExporter {
  let presentationEndsAtMs = 0;

  async function openShareSheet(fileUri: string): Promise<void> {
    if (Date.now() < presentationEndsAtMs) {
      throw new PlatformError('SHARE_FAILED', `Another sheet is opening; fileUri is ${fileUri}`);
    }
    // Android opens the sheet for a missing file too.
    if (!readFileInfo(fileUri)) {
      throw new PlatformError('FILE_NOT_FOUND', `fileUri ${fileUri} does not exist`);
    }
    presentationEndsAtMs = Date.now() + SHEET_PRESENTATION_MS;
    try {
      await shareAsync(fileUri, { mimeType: 'application/zip' });
    } finally {
      presentationEndsAtMs = 0;
    }
  }

  return {
    openShareSheet: (fileUri) =>
      callNative('SHARE_FAILED', `openShareSheet(${fileUri})`, () => openShareSheet(fileUri)),
    saveToDirectory: (fileUri, directoryUri, fileName) =>
      callNative('IO_FAILED', `saveToDirectory(${fileUri}, ${directoryUri}, ${fileName})`, () =>
        saveToDirectory(fileUri, directoryUri, fileName),
      ),
  };
}
