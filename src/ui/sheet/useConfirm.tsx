import { TrashIcon } from '../icons';
import { Message, type MessageProps } from '../StateView';
import { SheetActions } from './sheetContent';
import { useOpenSheet } from './SheetProvider';

interface Confirmation extends MessageProps {
  confirmLabel: string;
  cancelLabel?: string;
}

/** Returns a function that asks a question and resolves, once its sheet has closed, to the answer. */
export function useConfirm() {
  const openSheet = useOpenSheet();
  return async ({ confirmLabel, cancelLabel = 'Cancel', ...messageProps }: Confirmation) => {
    const variant = messageProps.tone === 'danger' ? 'destructive' : 'primary';
    const isConfirmed = await openSheet<boolean>((closeSheet) => (
      <>
        <Message {...messageProps} />
        <SheetActions
          primary={{ label: confirmLabel, variant, onPress: () => closeSheet(true) }}
          secondary={{ label: cancelLabel, onPress: closeSheet }}
        />
      </>
    ));
    return isConfirmed === true;
  };
}

export function useConfirmDeletion() {
  const requestConfirmation = useConfirm();
  return (question: { title: string; message: string }) =>
    requestConfirmation({ ...question, icon: TrashIcon, tone: 'danger', confirmLabel: 'Delete' });
}
