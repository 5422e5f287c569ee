import { hasErrorCode } from '@/common/AppError';

import { getExistingFileInfo } from '../io/getExistingFileInfo';
import { withReader } from '../io/readers';
import { throwIfStorageFull } from '../runtime/throwIfStorageFull';
import type { Workspace } from '../runtime/Workspace';
import type { LocalFile } from '../sources/LocalFile';
import { throwAsSourceError } from '../sources/SourceError';
import type { PhotoSize } from '../ZipEngine';
import { isResizablePhoto } from './isResizablePhoto';
import { mayBeTransparentOrAnimated } from './mayBeTransparentOrAnimated';

const LONG_EDGE_PIXELS = { large: 2560, small: 1280 };

export type ReducedPhotoSize = keyof typeof LONG_EDGE_PIXELS;

export function shouldResize(name: string, photoSize: PhotoSize): photoSize is ReducedPhotoSize {
  return photoSize !== 'original' && isResizablePhoto(name);
}

/** Returns a temporary JPEG that is smaller than `photo`, or null when the original must stay. */
export async function createSmallerPhoto(
  workspace: Workspace,
  photo: LocalFile,
  photoSize: ReducedPhotoSize,
): Promise<LocalFile | null> {
  const { fileSystem } = workspace;
  const isUnsuitable = await withReader(fileSystem, photo.uri, mayBeTransparentOrAnimated).catch(
    throwAsSourceError,
  );
  if (isUnsuitable) return null;

  const uri = await workspace.waitForNativeCall(
    resizeIntoWorkspace(workspace, photo.uri, LONG_EDGE_PIXELS[photoSize]),
  );
  if (uri === null) return null;
  const info = await getExistingFileInfo(fileSystem, uri);
  if (info.sizeBytes > 0 && info.sizeBytes < photo.sizeBytes) {
    return { ...info, uri, isTemporary: true };
  }
  await fileSystem.deleteFile(uri);
  return null;
}

async function resizeIntoWorkspace(
  workspace: Workspace,
  photoUri: string,
  longEdgePixels: number,
): Promise<string | null> {
  const { fileSystem, scheduler, signal } = workspace;
  let resizedUri: string | null = null;
  try {
    resizedUri = await scheduler.resizePhoto(photoUri, longEdgePixels, signal);
    if (resizedUri === null) return null;
    const uri = await workspace.createTemporaryUri('jpg');
    await fileSystem.moveFile(resizedUri, uri);
    return uri;
  } catch (error) {
    if (resizedUri !== null) await fileSystem.deleteFile(resizedUri);
    if (!hasErrorCode(error, 'IMAGE_UNREADABLE')) throw error;
    await throwIfStorageFull(fileSystem, { cause: error });
    return null;
  }
}
