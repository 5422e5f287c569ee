import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from './theme/ThemeProvider';

const TOOTH_INDEXES = [0, 1, 2, 3, 4, 5];

/** The app's mark: a page with a folded corner and a zipper. */
export function ArchiveGlyph({ height, isMuted = false }: { height: number; isMuted?: boolean }) {
  const { colors } = useTheme();
  const pageColor = isMuted ? colors.textSecondary : colors.accent;
  return (
    <View aria-hidden style={{ opacity: isMuted ? 0.6 : 1 }}>
      <Svg width={height * 0.8} height={height} viewBox="0 0 80 100">
        <Path
          d="M14 0H54L80 26V86A14 14 0 0 1 66 100H14A14 14 0 0 1 0 86V14A14 14 0 0 1 14 0Z"
          fill={pageColor}
        />
        <Path d="M54 0L80 26H63A9 9 0 0 1 54 17Z" fill={colors.onAccent} opacity={0.38} />
        {TOOTH_INDEXES.map((index) => (
          <Rect
            key={index}
            x={index % 2 === 0 ? 19 : 29}
            y={6 + index * 7.4}
            width={12}
            height={5}
            rx={2.5}
            fill={colors.onAccent}
          />
        ))}
        <Rect x={21} y={54} width={18} height={27} rx={8} fill={colors.onAccent} />
        <Rect x={26} y={67} width={8} height={9} rx={3.5} fill={pageColor} />
      </Svg>
    </View>
  );
}
