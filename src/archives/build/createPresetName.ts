import { getExtension } from '@/common/fileCategory';
import { expandPattern } from '@/rules/NamePreset';
import type { StagedItem } from '@/staging/StagedItem';

import { fitBaseName } from '../archiveName';

interface PresetContext {
  firstItem: Pick<StagedItem, 'displayName' | 'category'> | undefined;
  fileCount: number;
  nowMs: number;
}

/** Returns the valid base name that a preset's `pattern` gives the staged items. */
export function createPresetName(pattern: string, { firstItem, ...values }: PresetContext): string {
  const displayName = firstItem?.displayName ?? '';
  const extension = firstItem?.category === 'directory' ? '' : getExtension(displayName);
  const firstItemName =
    extension === '' ? displayName : displayName.slice(0, -extension.length - 1);
  return fitBaseName(expandPattern(pattern, { ...values, firstItemName })) || 'Archive';
}
