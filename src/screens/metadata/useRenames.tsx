import { useState } from 'react';

import type { EntryNode } from '@/archives/entryTree';
import { validateRename, type Renames } from '@/archives/metadata/renames';
import { useOpenSheet } from '@/ui/sheet/SheetProvider';
import { useShowToast } from '@/ui/toast/ToastProvider';
import { useAction } from '@/ui/useAction';

import { RenameSheet } from './RenameSheet';

export function useRenames() {
  const openSheet = useOpenSheet();
  const showToast = useShowToast();
  const [renames, setRenames] = useState<Renames>(new Map());

  function setName(node: EntryNode, name: string) {
    const newRenames = new Map(renames);
    if (name === node.name) newRenames.delete(node.path);
    else newRenames.set(node.path, name);
    setRenames(newRenames);
  }

  const [promptRename] = useAction(async (node: EntryNode) => {
    const newName = await openSheet<string>((submit) => (
      <RenameSheet node={node} renames={renames} onSubmit={submit} />
    ));
    if (newName !== undefined) setName(node, newName);
  });

  /** Another entry may have taken the original name in the meantime. */
  function undoRename(node: EntryNode) {
    const errorMessage = validateRename(node, node.name, renames);
    if (errorMessage === null) setName(node, node.name);
    else showToast({ message: errorMessage, isError: true });
  }

  return { renames, promptRename, undoRename };
}
