import { useState } from 'react';

import { getUserMessage } from '@/common/AppError';

import { useAction } from '../useAction';

/**
 * Saves a form inside a sheet. `fieldErrors` appear after the first attempt. A failed save keeps
 * the sheet and its text, and reports in `saveError`.
 */
export function useSheetForm<Errors extends Record<string, string | null>>(
  errors: Errors,
  saveValues: () => Promise<void>,
) {
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const [saveError, setSaveError] = useState<string | null>(null);
  const [submitForm, isSaving] = useAction(async () => {
    setWasSubmitted(true);
    setSaveError(null);
    if (Object.values(errors).some((error) => error !== null)) return;
    await saveValues().catch((error: unknown) => setSaveError(getUserMessage(error)));
  });
  return { fieldErrors: wasSubmitted ? errors : undefined, saveError, isSaving, submitForm };
}
