import { formatBytes, formatCount } from '@/common/format';
import type { ManifestFile } from '@/zip/manifest/BuildManifest';

const MAX_NAMED_FILE_COUNT = 3;

export function describeOversizedFiles(files: readonly ManifestFile[]) {
  const names = files
    .slice(0, MAX_NAMED_FILE_COUNT)
    .map(({ source }) => `${source.name} (${formatBytes(source.sizeBytes)})`);
  const otherCount = files.length - names.length;
  const fileList = names.join(', ') + (otherCount > 0 ? ` and ${otherCount} more` : '');
  return {
    title: `${formatCount(files.length, 'file is', 'files are')} over the size limit`,
    message: `${fileList} won't fit, even alone in a ZIP.`,
    confirmLabel: `Build without ${files.length === 1 ? 'it' : 'them'}`,
  };
}
