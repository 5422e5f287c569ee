import type { Href } from 'expo-router';

import type { Archive } from '@/archives/Archive';

/** A build ends on its archive's Preview or, when it made several, on the list of them. */
export function getResultHref(jobId: string, archives: readonly Archive[]): Href {
  const archiveCount = archives.filter((archive) => archive.jobId === jobId).length;
  return `/${archiveCount > 1 ? 'results' : 'preview'}/${encodeURIComponent(jobId)}`;
}
