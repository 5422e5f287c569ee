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

  const uri = await workspace
    .resizePhoto(photo.uri, LONG_EDGE_PIXELS[photoSize])
    .catch(async (cause: unknown) => {
      if (!hasErrorCode(cause, 'IMAGE_UNREADABLE')) throw cause;
      await throwIfStorageFull(fileSystem, { cause });
      return null;
    });
  if (uri === null) return null;
  const info = await getExistingFileInfo(fileSystem, uri);
  if (info.sizeBytes > 0 && info.sizeBytes < photo.sizeBytes) {
    return { ...info, uri, isTemporary: true };
  }
  await fileSystem.deleteFile(uri);
  return null;
}
