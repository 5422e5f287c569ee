import { useState } from 'react';

import { formatRoundBytes } from '@/common/format';
import { parseByteSize } from '@/common/parseByteSize';
import { useSheetDiscardGuard } from '@/ui/sheet/GuardedSheet';
import { ChoiceList, SheetActions, SheetTitle, type Choice } from '@/ui/sheet/sheetContent';
import { TextField } from '@/ui/TextField';
import { MAX_TOTAL_BYTES } from '@/zip/limits';

const CUSTOM_CHOICE = { value: 'custom', label: 'Another size' } as const;

interface SizeSheetProps {
  title: string;
  description: string;
  choices: Choice<number | null>[];
  minBytes: number;
  sizeBytes: number | null;
  onSubmit: (sizeBytes: number | null) => void;
}

/** Offers a few sizes and a field for any other. */
export function SizeSheet({
  title,
  description,
  choices,
  minBytes,
  sizeBytes,
  onSubmit,
}: SizeSheetProps) {
  const hasCustomSize = sizeBytes !== null && !choices.some(({ value }) => value === sizeBytes);
  const [isCustom, setIsCustom] = useState(hasCustomSize);
  const [initialText] = useState(hasCustomSize ? String(sizeBytes / 1e6) : '');
  const [text, setText] = useState(initialText);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  useSheetDiscardGuard(isCustom && text !== initialText);

  function submitText() {
    if (hasCustomSize && text === initialText) {
      onSubmit(sizeBytes);
      return;
    }
    const size = parseByteSize(text);
    if (!size.isValid) {
      setErrorMessage(size.userMessage);
    } else if (size.sizeBytes < minBytes || size.sizeBytes > MAX_TOTAL_BYTES) {
      setErrorMessage(
        `Enter a size from ${formatRoundBytes(minBytes)} to ${formatRoundBytes(MAX_TOTAL_BYTES)}.`,
      );
    } else {
      onSubmit(size.sizeBytes);
    }
  }

  return (
    <>
      <SheetTitle title={title} description={description} />
      {isCustom ? (
        <>
          <TextField
            label="Size in MB"
            placeholder="7.5"
            inputMode="decimal"
            autoFocus
            value={text}
            errorMessage={errorMessage}
            onChangeText={(newText) => {
              setText(newText);
              setErrorMessage(null);
            }}
            onSubmitEditing={submitText}
          />
          <SheetActions
            primary={{ label: 'Set size', onPress: submitText }}
            secondary={{ label: 'Show other choices', onPress: () => setIsCustom(false) }}
          />
        </>
      ) : (
        <ChoiceList<number | null | 'custom'>
          choices={[...choices, CUSTOM_CHOICE]}
          selectedValue={hasCustomSize ? CUSTOM_CHOICE.value : sizeBytes}
          onSelect={(value) =>
            value === CUSTOM_CHOICE.value ? setIsCustom(true) : onSubmit(value)
          }
        />
      )}
    </>
  );
}
