import { useMemo, useState } from 'react';
import { unique } from 'remeda';

import { parseExtensions } from '@/rules/ZipRule';

/** A list of extensions with a text field. Text that is typed but not yet added counts too. */
export function useExtensionList(initialExtensions: readonly string[]) {
  const [addedExtensions, setAddedExtensions] = useState(initialExtensions);
  const [typedText, setTypedText] = useState('');

  const { extensions, errorMessage } = useMemo(() => {
    const typed = parseExtensions(typedText);
    return typed.isValid
      ? { extensions: unique([...addedExtensions, ...typed.extensions]), errorMessage: null }
      : { extensions: addedExtensions, errorMessage: typed.userMessage };
  }, [addedExtensions, typedText]);

  return {
    extensions,
    errorMessage,
    addedExtensions,
    typedText,
    setTypedText,
    addTypedExtensions: () => {
      setAddedExtensions(extensions);
      setTypedText('');
    },
    removeExtension: (extension: string) =>
      setAddedExtensions(addedExtensions.filter((added) => added !== extension)),
  };
}

export type ExtensionList = ReturnType<typeof useExtensionList>;
