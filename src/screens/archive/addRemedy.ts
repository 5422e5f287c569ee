/** These two messages also serve as labels, so unlike the others they carry no remedy. */
const REMEDIES = new Map([
  ['Not enough storage for this archive', 'Free up space or remove some items, then try again.'],
  ['No readable files', 'Add the files to Staging again.'],
]);

export function addRemedy(buildErrorMessage: string): string {
  const remedy = REMEDIES.get(buildErrorMessage);
  return remedy ? `${buildErrorMessage}. ${remedy}` : buildErrorMessage;
}
