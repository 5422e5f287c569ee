import { partition, sumBy } from 'remeda';

import { matchesRule, type RuleFilter } from '@/rules/ZipRule';
import { assertWithinSizeLimits } from '@/zip/limits';
import type { BuildManifest, BuildWarning, ManifestOptions } from '@/zip/manifest/BuildManifest';
import { createBuildManifest } from '@/zip/manifest/createBuildManifest';
import { isHiddenName } from '@/zip/manifest/entryNames';
import type { SourceDirectory, SourceNode } from '@/zip/sources/SourceNode';

export interface PlanOptions {
  skipHidden: boolean;
  rule: (RuleFilter & { splitByDirectory: boolean }) | null;
}

/** The sources of one archive, or of one series of parts under a size limit. */
export interface ArchiveGroup {
  /** The directory's name when a rule splits by directory; null for loose files. */
  directoryName: string | null;
  manifest: BuildManifest;
}

export interface BuildPlan {
  /** Empty when the options leave nothing to archive. */
  groups: ArchiveGroup[];
  fileCount: number;
  totalBytes: number;
  warnings: BuildWarning[];
  /** Those of `warnings` that belong to no group's manifest. */
  ungroupedWarnings: BuildWarning[];
}

export async function createBuildPlan(
  sources: readonly SourceNode[],
  { skipHidden, rule }: PlanOptions,
): Promise<BuildPlan> {
  const options: ManifestOptions = { skipHidden };
  if (rule) options.isFileIncluded = (file) => matchesRule(rule, file);

  const allGroups = rule?.splitByDirectory
    ? await splitByDirectory(sources, options)
    : [{ directoryName: null, manifest: await createBuildManifest(sources, options) }];

  // Beside other archives, one of only empty directories would cost a credit and hold nothing.
  const [groups, emptyGroups] = partition(allGroups, ({ manifest }) =>
    allGroups.length > 1 ? manifest.files.length > 0 : hasContent(manifest),
  );
  const ungroupedWarnings = emptyGroups
    .flatMap(({ manifest }) => manifest.warnings)
    .filter(({ reason }) => reason !== 'renamed');
  if (groups.length > 1) {
    assertWithinSizeLimits(
      groups.flatMap(({ manifest }) => manifest.files).map((file) => file.source),
    );
  }

  return {
    groups,
    fileCount: sumBy(groups, ({ manifest }) => manifest.files.length),
    totalBytes: sumBy(groups, ({ manifest }) => manifest.totalBytes),
    warnings: groups.flatMap(({ manifest }) => manifest.warnings).concat(ungroupedWarnings),
    ungroupedWarnings,
  };
}

/** Empty directories alone are worth an archive only when no file was left out. */
function hasContent({ files, emptyDirectoryPaths, warnings }: BuildManifest): boolean {
  if (files.length > 0) return true;
  return emptyDirectoryPaths.length > 0 && warnings.every(({ reason }) => reason === 'renamed');
}

async function splitByDirectory(sources: readonly SourceNode[], options: ManifestOptions) {
  const isSplittable = (node: SourceNode | undefined): node is SourceDirectory =>
    node?.kind === 'directory' && !(options.skipHidden && isHiddenName(node.name));
  const [firstSource] = sources;
  const nodes = sources.length === 1 && isSplittable(firstSource) ? firstSource.children : sources;
  const groups: ArchiveGroup[] = [];
  const looseNodes: SourceNode[] = [];

  for (const node of nodes) {
    const manifest = isSplittable(node) ? await createBuildManifest([node], options) : null;
    if (manifest && manifest.files.length > 0) groups.push({ directoryName: node.name, manifest });
    else looseNodes.push(node);
  }

  // Under a parent, a lone directory among the loose nodes keeps its name in paths.
  const looseParent: SourceNode = { kind: 'directory', uri: '', name: '', children: looseNodes };
  const manifest = await createBuildManifest([looseParent], options);
  return [...groups, { directoryName: null, manifest }];
}
