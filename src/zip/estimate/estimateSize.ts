import { sum } from 'remeda';

import { getExtension } from '@/common/fileCategory';
import { forEachTimeSliced } from '@/common/timeSlicedLoops';
import { isContentUri } from '@/common/uri';

import {
  DEFLATE_LEVELS,
  getCompressionPolicy,
  hasCompressedExtension,
} from '../compression/compressionPolicy';
import { AES_PAYLOAD_OVERHEAD_BYTES, END_RECORD_FIXED_BYTES } from '../format/constants';
import { getEntrySizeBytes } from '../format/encodeEntryHeaders';
import type { BuildManifest, ManifestFile } from '../manifest/BuildManifest';
import { packItems } from '../parts/packItems';
import {
  assertUsableSizeLimit,
  getDirectoryEntrySizes,
  getPartCapacityBytes,
} from '../parts/sizeLimit';
import { shouldResize } from '../photos/createSmallerPhoto';
import type { Workspace } from '../runtime/Workspace';
import type { SourceFile } from '../sources/SourceNode';
import type { CompressionLevel, CompressionOptions, SizeEstimate } from '../ZipEngine';
import { predictDeflateRatios } from './predictDeflateRatios';
import { predictResizeRatios } from './predictResizeRatios';
import type { RatioCache } from './RatioCache';

const TEXT_EXTENSIONS = new Set(['txt', 'log', 'csv', 'tsv', 'json', 'xml', 'html', 'sql']);
const TYPICAL_TEXT_RATIO = 0.25;

export async function estimateSize(
  workspace: Workspace,
  cache: RatioCache,
  manifest: BuildManifest,
  options: CompressionOptions,
): Promise<SizeEstimate> {
  await assertUsableSizeLimit(manifest, options.sizeLimitBytes);
  const getRatio = await createRatioPredictor(workspace, cache, manifest, options);
  const capacityBytes = getPartCapacityBytes(options.sizeLimitBytes ?? Infinity);
  const isEncrypted = options.password !== null;
  const overheadBytes = isEncrypted ? AES_PAYLOAD_OVERHEAD_BYTES : 0;

  const oversizedFiles: ManifestFile[] = [];
  const fileEntrySizes: number[] = [];
  await forEachTimeSliced(manifest.files, (file) => {
    const { path, source } = file;
    const compressedBytes = Math.round(source.sizeBytes * getRatio(source)) + overheadBytes;
    const payload = { isEncrypted, compressedBytes };
    const entryBytes = getEntrySizeBytes({ path, isDirectory: false, payload });
    if (entryBytes > capacityBytes) oversizedFiles.push(file);
    else fileEntrySizes.push(entryBytes);
  });

  const entrySizes = fileEntrySizes.concat(await getDirectoryEntrySizes(manifest));
  const parts = await packItems(entrySizes, (sizeBytes) => sizeBytes, capacityBytes);
  return {
    sizeBytes: sum(entrySizes) + parts.length * END_RECORD_FIXED_BYTES,
    archiveCount: parts.length,
    oversizedFiles,
  };
}

/** Returns a function that gives a source's payload size over its own size. */
async function createRatioPredictor(
  workspace: Workspace,
  cache: RatioCache,
  manifest: BuildManifest,
  { level, photoSize }: CompressionOptions,
): Promise<(source: SourceFile) => number> {
  const photos: SourceFile[] = [];
  const deflateCandidates: SourceFile[] = [];
  await forEachTimeSliced(manifest.files, ({ source }) => {
    if (shouldResize(source.name, photoSize)) photos.push(source);
    else if (isWorthSampling(source, level)) deflateCandidates.push(source);
  });

  const deflateLevel = DEFLATE_LEVELS[level];
  const deflateRatios = await predictDeflateRatios(
    { workspace, cache, deflateLevel },
    deflateCandidates,
  );
  const resizeRatios =
    photoSize === 'original'
      ? null
      : await predictResizeRatios({ workspace, cache, photoSize }, photos);
  return (source) =>
    resizeRatios?.get(source) ?? deflateRatios.get(source) ?? getUnsampledRatio(source, level);
}

function isWorthSampling(source: SourceFile, level: CompressionLevel): boolean {
  if (getCompressionPolicy(source, level) === 'store') return false;
  // Sampling would copy a whole video only to confirm its extension.
  return !(isContentUri(source.uri) && hasCompressedExtension(source.name));
}

/** Covers stored files, and content:// files that are too large to copy for a sample. */
function getUnsampledRatio(source: SourceFile, level: CompressionLevel): number {
  const isDeflatedText = level !== 'store' && TEXT_EXTENSIONS.has(getExtension(source.name));
  return isDeflatedText ? TYPICAL_TEXT_RATIO : 1;
}
