import { TrashIcon } from '../icons';
import { Confirmation, type Question } from './Confirmation';
import { useOpenSheet } from './SheetProvider';

/** Returns a function that asks a question and resolves, once its sheet has closed, to the answer. */
export function useConfirm() {
  const openSheet = useOpenSheet();
  return async (question: Question) => {
    const isConfirmed = await openSheet<boolean>((closeSheet) => (
      <Confirmation {...question} onAnswer={closeSheet} />
    ));
    return isConfirmed === true;
  };
}

export function useConfirmDeletion() {
  const requestConfirmation = useConfirm();
  return (question: { title: string; message: string }) =>
    requestConfirmation({ ...question, icon: TrashIcon, tone: 'danger', confirmLabel: 'Delete' });
}
