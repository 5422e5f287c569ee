const MAX_LABEL_LENGTH = 60;

/** Returns the user's message for an unusable rule, preset or shortcut name, or null. */
export function validateLabel(label: string): string | null {
  const characterCount = Array.from(label.trim()).length;
  if (characterCount === 0) return 'Enter a name.';
  if (characterCount > MAX_LABEL_LENGTH) return `Use ${MAX_LABEL_LENGTH} characters or fewer.`;
  return null;
}
