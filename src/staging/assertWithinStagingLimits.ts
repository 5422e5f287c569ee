import { AppError } from '@/common/AppError';
import { formatInteger } from '@/common/format';
import { assertWithinSizeLimits } from '@/zip/limits';
import type { SourceFile } from '@/zip/sources/SourceNode';

import { visitFiles, type StagedItem } from './StagedItem';

const MAX_ITEM_COUNT = 2000;

export function assertWithinStagingLimits(items: readonly StagedItem[]): void {
  if (items.length > MAX_ITEM_COUNT) {
    throw new AppError({
      code: 'TOO_MANY_ITEMS',
      message: `Expected at most ${MAX_ITEM_COUNT} items, got ${items.length}`,
      userMessage: `You can stage up to ${formatInteger(MAX_ITEM_COUNT)} items. To zip more files, add the folder that holds them.`,
    });
  }
  const files: SourceFile[] = [];
  for (const { source } of items) visitFiles(source, (file) => files.push(file));
  assertWithinSizeLimits(files);
}
