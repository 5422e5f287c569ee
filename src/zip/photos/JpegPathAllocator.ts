import { getExtension } from '@/common/fileCategory';
import { forEachTimeSliced } from '@/common/timeSlicedLoops';

import type { BuildManifest } from '../manifest/BuildManifest';
import { createUniqueName, sanitizeEntryName, splitExtension } from '../manifest/entryNames';
import { PathRegistry } from '../manifest/PathRegistry';

const JPEG_EXTENSIONS = new Set(['jpg', 'jpeg']);

/** Gives each photo that became a JPEG a path that no other entry of the manifest uses. */
export class JpegPathAllocator {
  private readonly manifest: BuildManifest;
  private registry: Promise<PathRegistry> | null = null;

  constructor(manifest: BuildManifest) {
    this.manifest = manifest;
  }

  async allocatePath(photoPath: string): Promise<string> {
    if (JPEG_EXTENSIONS.has(getExtension(photoPath))) return photoPath;
    this.registry ??= registerManifestPaths(this.manifest);
    const registry = await this.registry;

    const pathPrefix = photoPath.slice(0, photoPath.lastIndexOf('/') + 1);
    const { stem } = splitExtension(photoPath.slice(pathPrefix.length));
    const isTaken = (name: string) => registry.hasPath(pathPrefix + name);
    const path = pathPrefix + createUniqueName(sanitizeEntryName(`${stem}.jpg`), isTaken);
    registry.registerPath(path, 'file');
    return path;
  }
}

async function registerManifestPaths(manifest: BuildManifest): Promise<PathRegistry> {
  const registry = new PathRegistry();
  await forEachTimeSliced(manifest.files, ({ path }) => registry.registerPath(path, 'file'));
  await forEachTimeSliced(manifest.emptyDirectoryPaths, (path) =>
    registry.registerPath(path, 'directory'),
  );
  return registry;
}
