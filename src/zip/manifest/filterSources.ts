import { isTimeSliceExpired, yieldToEventLoop } from '@/common/timeSlice';

import { assertWithinDepthLimit } from '../limits';
import type { SourceDirectory, SourceFile, SourceNode } from '../sources/SourceNode';
import type { BuildWarning, ManifestOptions, WarningReason } from './BuildManifest';
import { getPlaceholderTargetName, isHiddenName } from './entryNames';

export type IncludedNode =
  SourceFile | { kind: 'directory'; name: string; children: IncludedNode[] };

interface ParentDirectory {
  /** Empty, or a path that ends with a slash. */
  pathPrefix: string;
  depth: number;
  isSkipped: boolean;
}

/** Applies skip-hidden and the rule. Returns the archive's top level and a warning per omission. */
export async function filterSources(
  sources: readonly SourceNode[],
  options: ManifestOptions,
): Promise<{ nodes: IncludedNode[]; warnings: BuildWarning[] }> {
  const warnings: BuildWarning[] = [];
  const isSkippedName = (name: string) => options.skipHidden && isHiddenName(name);
  let ruleExclusionCount = 0;

  async function filterChildren(children: readonly SourceNode[], parent: ParentDirectory) {
    assertWithinDepthLimit(parent.depth);
    const includedNodes: IncludedNode[] = [];
    for (const node of children) {
      if (isTimeSliceExpired()) await yieldToEventLoop();
      const isSkipped = parent.isSkipped || isSkippedName(node.name);
      const includedNode =
        node.kind === 'directory'
          ? await filterDirectory(node, parent, isSkipped)
          : filterLeaf(node, parent, isSkipped);
      if (includedNode !== null) includedNodes.push(includedNode);
    }
    return includedNodes;
  }

  async function filterDirectory(
    { name, children }: SourceDirectory,
    parent: ParentDirectory,
    isSkipped: boolean,
  ): Promise<IncludedNode | null> {
    const earlierExclusionCount = ruleExclusionCount;
    const includedChildren = await filterChildren(children, {
      pathPrefix: `${parent.pathPrefix}${name}/`,
      depth: parent.depth + 1,
      isSkipped,
    });
    const isEmptiedByRule =
      includedChildren.length === 0 && ruleExclusionCount > earlierExclusionCount;
    if (isSkipped || isEmptiedByRule) return null;
    return { kind: 'directory', name, children: includedChildren };
  }

  function filterLeaf(
    node: Exclude<SourceNode, SourceDirectory>,
    parent: ParentDirectory,
    isSkipped: boolean,
  ): SourceFile | null {
    const omitLeaf = (reason: WarningReason, name = node.name) => {
      warnings.push({ path: parent.pathPrefix + name, reason, renamedPath: null });
      return null;
    };
    if (isSkipped) return omitLeaf('hidden');
    if (node.kind !== 'file') return omitLeaf(node.kind);
    const placeholderTargetName = getPlaceholderTargetName(node.name);
    if (placeholderTargetName !== null) return omitLeaf('notDownloaded', placeholderTargetName);
    if (options.isFileIncluded?.(node) === false) {
      ruleExclusionCount += 1;
      return omitLeaf('excludedByRule');
    }
    return node;
  }

  // A directory that is staged alone becomes the archive's root.
  const onlySource = sources.length === 1 ? sources[0] : undefined;
  const nodes =
    onlySource?.kind === 'directory' && !isSkippedName(onlySource.name)
      ? await filterChildren(onlySource.children, { pathPrefix: '', depth: 1, isSkipped: false })
      : await filterChildren(sources, { pathPrefix: '', depth: 0, isSkipped: false });
  return { nodes, warnings };
}
