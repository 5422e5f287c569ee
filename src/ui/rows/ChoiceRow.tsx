import { RadioMark } from '../RadioMark';
import { Row, type RowContent } from './Row';

interface ChoiceRowProps extends RowContent {
  isSelected: boolean;
  onPress: () => void;
}

export function ChoiceRow({ isSelected, ...rowProps }: ChoiceRowProps) {
  return (
    <Row {...rowProps} role="radio" aria-checked={isSelected}>
      <RadioMark isSelected={isSelected} />
    </Row>
  );
}
