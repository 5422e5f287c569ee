import { memo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ReduceMotion } from 'react-native-reanimated';

import { getExtension } from '@/common/fileCategory';
import { formatBytes, formatCount } from '@/common/format';
import { getItemReference, isItemReadable, type StagedItem } from '@/staging/StagedItem';
import { Badge } from '@/ui/Badge';
import { FileName } from '@/ui/FileName';
import { FileXIcon, TrashIcon } from '@/ui/icons';
import { IconTile } from '@/ui/IconTile';
import { layout, useSizeClass } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { useTheme } from '@/ui/theme/ThemeProvider';
import { Touchable } from '@/ui/Touchable';

import { FileThumbnail } from '../common/FileThumbnail';
import { useRemoveSources } from '../common/useRemoveSources';

const ACCESSIBILITY_ACTIONS = [{ name: 'remove', label: 'Remove' }];

/** A swipe reveals Remove. So does a tap, for those who do not think of swiping. */
export const StagedItemRow = memo(function StagedItemRow({ item }: { item: StagedItem }) {
  const { colors, isMotionEnabled } = useTheme();
  const { isLargeText } = useSizeClass();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const removeSources = useRemoveSources();
  const removeItem = () => removeSources([getItemReference(item)], item.displayName);
  const isReadable = isItemReadable(item);
  const description = isReadable ? describeItem(item) : "Can't be read. Add it again.";
  const sizeText = isReadable ? formatBytes(item.sizeBytes) : '';
  const sizeLabel = isReadable && (
    <Text variant="caption" weight={500}>
      {sizeText}
    </Text>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      animationOptions={{
        reduceMotion: isMotionEnabled ? ReduceMotion.Never : ReduceMotion.Always,
      }}
      childrenContainerStyle={{ backgroundColor: colors.surface }}
      renderRightActions={() => (
        <Touchable
          aria-label={`Remove ${item.displayName}`}
          onPress={removeItem}
          style={[layout.center, styles.removeButton, { backgroundColor: colors.danger }]}
        >
          <TrashIcon size={19} color={colors.onAccent} />
          <Text variant="badge" color="onAccent">
            Remove
          </Text>
        </Touchable>
      )}
    >
      <Touchable
        aria-label={[item.displayName, description, sizeText].filter(Boolean).join(', ')}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={removeItem}
        onPress={() => swipeableRef.current?.openRight()}
        style={[layout.row, styles.row]}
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
      </Touchable>
    </Swipeable>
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

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: 9 },
  removeButton: { minWidth: 84, gap: 2, paddingHorizontal: 12 },
});
