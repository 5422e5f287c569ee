import { useState } from 'react';

import type { EntryNode } from '@/archives/entryTree';
import { normalizeTypedName, validateRename, type Renames } from '@/archives/metadata/renames';
import { useSheetDiscardGuard } from '@/ui/sheet/GuardedSheet';
import { SheetActions, SheetTitle } from '@/ui/sheet/sheetContent';
import { TextField } from '@/ui/TextField';

interface RenameSheetProps {
  node: EntryNode;
  renames: Renames;
  onSubmit: (newName: string) => void;
}

export function RenameSheet({ node, renames, onSubmit }: RenameSheetProps) {
  const initialName = renames.get(node.path) ?? node.name;
  const [typedName, setTypedName] = useState(initialName);
  useSheetDiscardGuard(typedName !== initialName);
  const newName = normalizeTypedName(typedName);
  const errorMessage = validateRename(node, newName, renames);

  function submitName() {
    if (errorMessage === null) onSubmit(newName);
  }

  return (
    <>
      <SheetTitle title={node.isDirectory ? 'Rename folder' : 'Rename file'} />
      <TextField
        label="New name"
        autoFocus
        autoCapitalize="none"
        returnKeyType="done"
        value={typedName}
        errorMessage={errorMessage}
        onChangeText={setTypedName}
        onSubmitEditing={submitName}
      />
      <SheetActions
        primary={{ label: 'Rename', isDisabled: errorMessage !== null, onPress: submitName }}
      />
    </>
  );
}
