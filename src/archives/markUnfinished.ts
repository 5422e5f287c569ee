import type { AppDatabase } from '@/database/openDatabase';

/** Ends a `building` record. `errorMessage` is null for a cancelled build. Never rejects. */
export async function markUnfinished(
  { archives, commitChanges }: AppDatabase,
  archiveId: string,
  errorMessage: string | null,
): Promise<void> {
  const status = errorMessage === null ? 'cancelled' : 'failed';
  const fields = { status, error: errorMessage } as const;
  try {
    await commitChanges(() => [archives.prepareUpdate(archiveId, fields)]);
  } catch {
    // A full disk fails both the build and this commit. The next launch corrects the stored record.
    archives.overrideRow(archiveId, fields);
  }
}
