import type { ArchiveWarning } from '@/archives/Archive';
import { getEntryName } from '@/common/entryPath';
import { formatCount } from '@/common/format';
import { forEachTimeSliced } from '@/common/timeSlicedLoops';

/** For each reason, its summary on Preview and its explanation beside one file. */
const WARNING_TEXT: Record<
  ArchiveWarning['reason'],
  { noun: string; outcome: string; cause: string }
> = {
  missing: {
    noun: 'missing file',
    outcome: 'skipped',
    cause: 'Moved or deleted after it was added',
  },
  unreadable: { noun: 'unreadable file', outcome: 'skipped', cause: "Couldn't be read" },
  changed: { noun: 'changing file', outcome: 'skipped', cause: 'Changed during the build' },
  notDownloaded: {
    noun: 'iCloud file',
    outcome: 'not downloaded',
    cause: 'Not downloaded from iCloud',
  },
  overSizeLimit: {
    noun: 'file',
    outcome: 'left out: over the size limit',
    cause: 'Too large for the size limit',
  },
  excludedByRule: { noun: 'file', outcome: 'left out by the rule', cause: 'Left out by the rule' },
  removedByUser: { noun: 'file', outcome: 'removed by you', cause: 'Removed in the Analyzer' },
  hidden: { noun: 'hidden file', outcome: 'skipped', cause: 'Hidden or system file' },
  renamed: { noun: 'item', outcome: 'renamed', cause: 'Renamed' },
};

/** The reasons that the user did not choose come first. */
const REASON_ORDER = Object.keys(WARNING_TEXT) as ArchiveWarning['reason'][];

export async function groupWarnings(warnings: readonly ArchiveWarning[]) {
  const membersByReason = new Map(REASON_ORDER.map((reason) => [reason, [] as ArchiveWarning[]]));
  await forEachTimeSliced(warnings, (warning) =>
    membersByReason.get(warning.reason)?.push(warning),
  );
  return Array.from(membersByReason, ([reason, members]) => {
    const { noun, outcome } = WARNING_TEXT[reason];
    return { reason, members, summary: `${formatCount(members.length, noun)} ${outcome}` };
  }).filter(({ members }) => members.length > 0);
}

export function describeWarning({ path, reason, renamedPath }: ArchiveWarning) {
  const directoryNames = path.split('/');
  const name = directoryNames.pop() ?? path;
  const details = [
    directoryNames.length > 0 && `In ${directoryNames.join(' › ')}`,
    renamedPath !== null && `Saved as ${getEntryName(renamedPath)}`,
  ].filter(Boolean);
  return { name, description: details.join(' · ') || WARNING_TEXT[reason].cause };
}
