import { isTimeSliceExpired, yieldToEventLoop } from '@/common/timeSlice';

import { assertWithinEntryLimit, assertWithinSizeLimits } from '../limits';
import type { SourceNode } from '../sources/SourceNode';
import { assignEntryNames } from './assignEntryNames';
import type { BuildManifest, ManifestOptions } from './BuildManifest';
import { filterSources, type IncludedNode } from './filterSources';

/** Decides what an archive of `sources` holds, and under which paths. Reads no file. */
export async function createBuildManifest(
  sources: readonly SourceNode[],
  options: ManifestOptions,
): Promise<BuildManifest> {
  const { nodes, warnings } = await filterSources(sources, options);
  const manifest: BuildManifest = { files: [], emptyDirectoryPaths: [], warnings, totalBytes: 0 };
  await addNodes(manifest, nodes, { pathPrefix: '', originalPathPrefix: '' });

  assertWithinEntryLimit(manifest.files.length + manifest.emptyDirectoryPaths.length);
  assertWithinSizeLimits(manifest.files.map((file) => file.source));
  return manifest;
}

async function addNodes(
  manifest: BuildManifest,
  siblings: IncludedNode[],
  parent: { pathPrefix: string; originalPathPrefix: string },
): Promise<void> {
  for (const { node, entryName, isRenamed } of await assignEntryNames(siblings)) {
    if (isTimeSliceExpired()) await yieldToEventLoop();
    const path = parent.pathPrefix + entryName;
    const originalPath = parent.originalPathPrefix + node.name;
    if (isRenamed) {
      manifest.warnings.push({ path: originalPath, reason: 'renamed', renamedPath: path });
    }

    if (node.kind === 'file') {
      manifest.files.push(
        path === originalPath ? { path, source: node } : { path, originalPath, source: node },
      );
      manifest.totalBytes += node.sizeBytes;
    } else if (node.children.length === 0) {
      manifest.emptyDirectoryPaths.push(path);
    } else {
      await addNodes(manifest, node.children, {
        pathPrefix: `${path}/`,
        originalPathPrefix: `${originalPath}/`,
      });
    }
  }
}
