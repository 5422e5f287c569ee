import { ARCHIVE_ERROR_MESSAGES } from '@/archives/ArchiveError';

/** These two messages also serve as labels, so unlike the others they carry no remedy. */
const REMEDIES = new Map([
  [
    ARCHIVE_ERROR_MESSAGES.NOT_ENOUGH_STORAGE,
    'Free up space or remove some items, then try again.',
  ],
  [ARCHIVE_ERROR_MESSAGES.NOTHING_TO_BUILD, 'Add the files to Staging again.'],
]);

export function addRemedy(buildErrorMessage: string): string {
  const remedy = REMEDIES.get(buildErrorMessage);
  return remedy ? `${buildErrorMessage}. ${remedy}` : buildErrorMessage;
}
