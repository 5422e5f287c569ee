import type { FileSystem } from '@/platform/FileSystem';
import type { Images } from '@/platform/Images';
import type { NativeZip } from '@/platform/NativeZip';

import { buildArchives } from './build/buildArchives';
import { estimateSize } from './estimate/estimateSize';
import { RatioCache } from './estimate/RatioCache';
import { rewriteArchive } from './rewriteArchive';
import { NativeScheduler } from './runtime/NativeScheduler';
import { Workspace } from './runtime/Workspace';
import type { ZipEngine } from './ZipEngine';

interface ZipEngineOptions {
  fileSystem: FileSystem;
  nativeZip: NativeZip;
  images: Images;
  /** Created on demand. Each call works in a subdirectory, which it deletes. */
  temporaryDirectoryUri: string;
}

/** Create one engine for the app: it must be the only caller of `nativeZip`. */
export function createZipEngine({
  fileSystem,
  nativeZip,
  images,
  temporaryDirectoryUri,
}: ZipEngineOptions): ZipEngine {
  const scheduler = new NativeScheduler(nativeZip, images);
  const environment = { fileSystem, scheduler, temporaryDirectoryUri };
  const ratioCache = new RatioCache();
  return {
    buildArchives: (request) =>
      Workspace.runTask(environment, request.signal, (workspace) =>
        buildArchives(workspace, request),
      ),
    rewriteArchive: (request) =>
      Workspace.runTask(environment, undefined, (workspace) => rewriteArchive(workspace, request)),
    estimateSize: (manifest, options, signal) =>
      Workspace.runTask(environment, signal, (workspace) =>
        estimateSize(workspace, ratioCache, manifest, options),
      ),
  };
}
