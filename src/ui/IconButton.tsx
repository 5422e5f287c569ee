import type { Icon } from './icons';
import { layout } from './layout';
import type { ColorName } from './theme/colors';
import { RADII } from './theme/metrics';
import { useTheme } from './theme/ThemeProvider';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: Icon;
  label: string;
  onPress: () => void;
  /** Draws the icon on a disc, as in a navigation bar. */
  isRaised?: boolean;
  color?: ColorName;
}

export function IconButton({
  icon: ButtonIcon,
  label,
  onPress,
  isRaised = false,
  color = isRaised ? 'text' : 'textSecondary',
}: IconButtonProps) {
  const { colors, outline } = useTheme();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[
        layout.center,
        isRaised && { ...outline, backgroundColor: colors.surface, borderRadius: RADII.pill },
      ]}
    >
      <ButtonIcon size={21} color={colors[color]} />
    </Touchable>
  );
}
