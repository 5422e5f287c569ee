import { memo } from 'react';
import { View } from 'react-native';

import { getExtension } from '@/common/fileCategory';
import { formatBytes, formatCount } from '@/common/format';
import { getItemReference, isItemReadable, type StagedItem } from '@/staging/StagedItem';
import { Badge } from '@/ui/Badge';
import { FileName } from '@/ui/FileName';
import { FileXIcon } from '@/ui/icons';
import { IconTile } from '@/ui/IconTile';
import { layout, useSizeClass } from '@/ui/layout';
import { RemovableRow } from '@/ui/rows/RemovableRow';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme/ThemeProvider';

import { FileThumbnail } from '../common/FileThumbnail';
import { useRemoveSources } from '../common/useRemoveSources';

export const StagedItemRow = memo(function StagedItemRow({ item }: { item: StagedItem }) {
  const { colors } = useTheme();
  const { isLargeText } = useSizeClass();
  const removeSources = useRemoveSources();
  const isReadable = isItemReadable(item);
  const description = isReadable ? describeItem(item) : "Can't be read. Add it again.";
  const sizeText = isReadable ? formatBytes(item.sizeBytes) : '';
  const sizeLabel = isReadable && (
    <Text variant="caption" weight={500}>
      {sizeText}
    </Text>
  );

  return (
    <RemovableRow
      label={[item.displayName, description, sizeText].filter(Boolean).join(', ')}
      removeLabel={`Remove ${item.displayName}`}
      onRemove={() => removeSources([getItemReference(item)], item.displayName)}
    >
      {isReadable ? (
        <FileThumbnail uri={item.source.uri} category={item.category} />
      ) : (
        <IconTile icon={FileXIcon} color={colors.danger} />
      )}
      <View style={layout.fill}>
        <View style={layout.tightRow}>
          <FileName name={item.displayName} />
          {item.category === 'directory' && <Badge label="Folder" isDense />}
        </View>
        <Text variant="caption" color={isReadable ? 'textSecondary' : 'danger'}>
          {description}
        </Text>
        {isLargeText && sizeLabel}
      </View>
      {!isLargeText && sizeLabel}
    </RemovableRow>
  );
});

function describeItem({ category, displayName, fileCount }: StagedItem): string {
  const extension = getExtension(displayName).toUpperCase();
  switch (category) {
    case 'directory':
      return formatCount(fileCount, 'file');
    case 'photo':
      return 'Photo';
    case 'video':
      return 'Video';
    case 'audio':
      return 'Audio';
    case 'document':
      return `${extension} document`;
    case 'other':
      return extension === '' ? 'File' : `${extension} file`;
  }
}
