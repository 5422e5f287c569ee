import { PremiumBadge } from '../Badge';
import { ChevronRightIcon } from '../icons';
import { Text } from '../Text';
import { useTheme } from '../theme/ThemeProvider';
import { Row, type RowContent } from './Row';

interface NavigationRowProps extends RowContent {
  value?: string;
  isLocked?: boolean;
  onPress: () => void;
}

/** A row that shows a current value and opens the screen or sheet that changes it. */
export function NavigationRow({ value, isLocked = false, ...rowProps }: NavigationRowProps) {
  const { colors } = useTheme();
  const spokenValue = isLocked ? 'Premium' : value;
  return (
    <Row {...rowProps} aria-label={[rowProps.label, spokenValue].filter(Boolean).join(', ')}>
      {isLocked ? (
        <PremiumBadge />
      ) : (
        <Text color="textSecondary" weight={500} numberOfLines={1} style={{ maxWidth: '36%' }}>
          {value}
        </Text>
      )}
      <ChevronRightIcon size={18} color={colors.textSecondary} />
    </Row>
  );
}
