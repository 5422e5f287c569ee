import { useMemo, useState } from 'react';

import type { CompressionOptions } from '@/zip/ZipEngine';

export interface FormValues extends CompressionOptions {
  /** Null while a preset supplies the name. */
  typedName: string | null;
  /** Null until the user picks a preset: the rule's preset, or else the first, applies. */
  presetId: string | null;
  skipHidden: boolean;
  ruleId: string | null;
}

export function useCreateForm(initialRuleId: string | null) {
  const [values, setValues] = useState<FormValues>({
    typedName: null,
    presetId: null,
    skipHidden: true,
    ruleId: initialRuleId,
    level: 'normal',
    password: null,
    photoSize: 'original',
    sizeLimitBytes: null,
  });
  const { level, password, photoSize, sizeLimitBytes } = values;
  const compression = useMemo(
    () => ({ level, password, photoSize, sizeLimitBytes }),
    [level, password, photoSize, sizeLimitBytes],
  );
  const updateValues = (changes: Partial<FormValues>) =>
    setValues((current) => ({ ...current, ...changes }));
  return { values, compression, updateValues };
}

export type CreateForm = ReturnType<typeof useCreateForm>;
