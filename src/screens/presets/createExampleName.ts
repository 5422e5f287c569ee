import { createPresetName } from '@/archives/build/createPresetName';

export function createExampleName(pattern: string): string {
  const firstItem = { displayName: 'Floor plan.pdf', category: 'document' } as const;
  return `${createPresetName(pattern, { firstItem, fileCount: 12, nowMs: Date.now() })}.zip`;
}
