import { TriangleAlertIcon } from '../icons';
import { Message, type MessageProps } from '../StateView';
import { useAnnouncement } from '../useAnnouncement';
import { SheetActions } from './sheetContent';

export interface Question extends MessageProps {
  confirmLabel: string;
  cancelLabel?: string;
}

export const DISCARD_QUESTION: Question = {
  icon: TriangleAlertIcon,
  tone: 'danger',
  title: 'Discard your changes?',
  message: "They haven't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

interface ConfirmationProps extends Question {
  onAnswer: (isConfirmed: boolean) => void;
}

export function Confirmation({
  confirmLabel,
  cancelLabel = 'Cancel',
  onAnswer,
  ...messageProps
}: ConfirmationProps) {
  useAnnouncement(`${messageProps.title} ${messageProps.message}`);
  const variant = messageProps.tone === 'danger' ? 'destructive' : 'primary';
  return (
    <>
      <Message {...messageProps} />
      <SheetActions
        primary={{ label: confirmLabel, variant, onPress: () => onAnswer(true) }}
        secondary={{ label: cancelLabel, onPress: () => onAnswer(false) }}
      />
    </>
  );
}
