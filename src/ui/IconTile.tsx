import { View } from 'react-native';

import type { FileCategory } from '@/common/fileCategory';

import {
  ClapperboardIcon,
  FileIcon,
  FileTextIcon,
  FolderIcon,
  ImageIcon,
  MusicIcon,
  type Icon,
} from './icons';
import { layout } from './layout';
import { getCategoryColor, getTintColor } from './theme/colors';
import { RADII } from './theme/metrics';
import { useTheme } from './theme/ThemeProvider';

export const TILE_SIZE = 44;

const CATEGORY_ICONS: Record<FileCategory, Icon> = {
  video: ClapperboardIcon,
  photo: ImageIcon,
  document: FileTextIcon,
  audio: MusicIcon,
  directory: FolderIcon,
  other: FileIcon,
};

interface IconTileProps {
  icon: Icon;
  color: string;
  backgroundColor?: string;
  /** Adds the high-contrast border. */
  isOutlined?: boolean;
  size?: number;
}

export function IconTile({
  icon: TileIcon,
  color,
  backgroundColor = getTintColor(color),
  isOutlined,
  size = TILE_SIZE,
}: IconTileProps) {
  const { outline } = useTheme();
  const borderRadius = (RADII.tile * size) / TILE_SIZE;
  return (
    <View
      aria-hidden
      style={[
        layout.center,
        isOutlined && { ...outline, borderColor: color },
        { width: size, height: size, borderRadius, backgroundColor },
      ]}
    >
      <TileIcon size={size / 2} color={color} />
    </View>
  );
}

interface CategoryTileProps {
  category: FileCategory;
  icon?: Icon;
  size?: number;
}

export function CategoryTile({
  category,
  icon = CATEGORY_ICONS[category],
  size,
}: CategoryTileProps) {
  const { colors } = useTheme();
  return <IconTile icon={icon} color={getCategoryColor(category, colors)} size={size} />;
}
