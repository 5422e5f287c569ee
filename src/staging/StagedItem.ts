import { getFileCategory, type FileCategory } from '@/common/fileCategory';
import type { SavedStagedItem } from '@/database/jsonFormats';
import type { SourceFile, SourceNode } from '@/zip/sources/SourceNode';

/** One row of Staging: what is saved, and what the last scan found. */
export interface StagedItem extends SavedStagedItem {
  readonly source: SourceNode;
  readonly category: FileCategory;
  readonly sizeBytes: number;
  readonly fileCount: number;
}

/** Identifies a staged item or, when `uri` is not the item's own, one file inside it. */
export interface SourceReference {
  readonly itemId: string;
  readonly uri: string;
}

export function createStagedItem(
  savedItem: SavedStagedItem,
  scannedSource: SourceNode,
): StagedItem {
  const { displayName, removedUris, sourceType } = savedItem;
  const source =
    removedUris.length > 0 ? markRemovedFiles(scannedSource, new Set(removedUris)) : scannedSource;
  const category = sourceType === 'directory' ? 'directory' : getFileCategory(displayName);
  return { ...savedItem, source, category, ...measureSource(source) };
}

export function toSavedItem(item: StagedItem): SavedStagedItem {
  const { source, category, sizeBytes, fileCount, ...savedItem } = item;
  return savedItem;
}

export function getItemReference(item: StagedItem): SourceReference {
  return { itemId: item.id, uri: item.source.uri };
}

export function isItemReadable({ source }: StagedItem): boolean {
  return source.kind === 'file' || source.kind === 'directory';
}

export function visitFiles(node: SourceNode, visitFile: (file: SourceFile) => void): void {
  if (node.kind === 'file') visitFile(node);
  if (node.kind === 'directory') node.children.forEach((child) => visitFiles(child, visitFile));
}

function markRemovedFiles(node: SourceNode, removedUris: Set<string>): SourceNode {
  if (removedUris.has(node.uri)) return { kind: 'removedByUser', uri: node.uri, name: node.name };
  if (node.kind !== 'directory') return node;
  return { ...node, children: node.children.map((child) => markRemovedFiles(child, removedUris)) };
}

function measureSource(source: SourceNode): { sizeBytes: number; fileCount: number } {
  const totals = { sizeBytes: 0, fileCount: 0 };
  visitFiles(source, ({ sizeBytes }) => {
    totals.sizeBytes += sizeBytes;
    totals.fileCount += 1;
  });
  return totals;
}
