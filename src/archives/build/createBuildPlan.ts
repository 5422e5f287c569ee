import { partition, sumBy } from 'remeda';

import { matchesRule, type RuleFilter } from '@/rules/ZipRule';
import type { BuildManifest, BuildWarning, ManifestOptions } from '@/zip/manifest/BuildManifest';
import { createBuildManifest } from '@/zip/manifest/createBuildManifest';
import { isHiddenName } from '@/zip/manifest/entryNames';
import type { SourceNode } from '@/zip/sources/SourceNode';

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
  const warnings = allGroups.flatMap(({ manifest }) => manifest.warnings);

  // A group with nothing to write makes no archive, so the first archive reports its warnings.
  const [groups, emptyGroups] = partition(allGroups, ({ manifest }) => hasContent(manifest));
  if (groups[0]) {
    const { manifest } = groups[0];
    manifest.warnings = [groups[0], ...emptyGroups].flatMap((group) => group.manifest.warnings);
  }

  return {
    groups,
    fileCount: sumBy(groups, ({ manifest }) => manifest.files.length),
    totalBytes: sumBy(groups, ({ manifest }) => manifest.totalBytes),
    warnings,
  };
}

/** Empty directories alone are worth an archive only when no file was left out. */
function hasContent({ files, emptyDirectoryPaths, warnings }: BuildManifest): boolean {
  if (files.length > 0) return true;
  return emptyDirectoryPaths.length > 0 && warnings.every(({ reason }) => reason === 'renamed');
}

async function splitByDirectory(sources: readonly SourceNode[], options: ManifestOptions) {
  const [firstSource] = sources;
  const isSingleDirectory = sources.length === 1 && firstSource?.kind === 'directory';
  const groups: ArchiveGroup[] = [];
  const looseNodes: SourceNode[] = [];

  for (const node of isSingleDirectory ? firstSource.children : sources) {
    const isSplit = node.kind === 'directory' && !(options.skipHidden && isHiddenName(node.name));
    const manifest = isSplit ? await createBuildManifest([node], options) : null;
    if (manifest && manifest.files.length > 0) groups.push({ directoryName: node.name, manifest });
    else looseNodes.push(node);
  }

  // Under a parent, a lone directory among the loose nodes keeps its name in paths.
  const looseParent: SourceNode = { kind: 'directory', uri: '', name: '', children: looseNodes };
  const manifest = await createBuildManifest([looseParent], options);
  return [...groups, { directoryName: null, manifest }];
}
