import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { FilePlusIcon, FolderPlusIcon, ImagesIcon } from '@/ui/icons';
import { CategoryTile } from '@/ui/IconTile';
import { layout, useSizeClass } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { RADII } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeProvider';
import { Touchable } from '@/ui/Touchable';
import { useAction } from '@/ui/useAction';

import type { AddSources } from './useAddSources';

const PICKERS = [
  { kind: 'files', label: 'Files', PickerIcon: FilePlusIcon, category: 'document' },
  { kind: 'photos', label: 'Photos', PickerIcon: ImagesIcon, category: 'photo' },
  { kind: 'directory', label: 'Folder', PickerIcon: FolderPlusIcon, category: 'directory' },
] as const;

const PHOTO_ACCESS_NOTICES = {
  denied: {
    tone: 'warning',
    title: 'Allow photo access',
    description: "Open your device's settings to add photos and videos.",
  },
  limited: {
    tone: 'accent',
    title: 'Photo access is limited',
    description: "You can change this in your device's settings.",
  },
} as const;

/** The three pickers, and the state of whichever was used last. */
export function AddButtons({
  addSources,
  isLarge = false,
}: {
  addSources: AddSources;
  isLarge?: boolean;
}) {
  const { photoAccess, busyKind, scannedDirectoryName, openPicker, cancelScan } = addSources;
  const { appLifecycle } = useServices();
  const { colors, outline } = useTheme();
  const { isLargeText } = useSizeClass();
  const [openSettings] = useAction(() => appLifecycle.openSystemSettings());
  const iconSize = isLarge ? 48 : 19;

  return (
    <View style={layout.stack}>
      <View style={{ flexDirection: isLargeText ? 'column' : 'row', gap: 8 }}>
        {PICKERS.map(({ kind, label, PickerIcon, category }) => {
          const icon = isLarge ? (
            <CategoryTile category={category} icon={PickerIcon} size={iconSize} />
          ) : (
            <PickerIcon size={iconSize} color={colors.accent} />
          );
          return (
            <Touchable
              key={kind}
              aria-label={label}
              aria-busy={kind === busyKind}
              onPress={() => openPicker(kind)}
              style={[
                layout.center,
                !isLargeText && layout.fill,
                isLarge ? styles.largeButton : styles.compactButton,
                outline,
                { backgroundColor: colors.surface },
              ]}
            >
              {kind === busyKind ? (
                <ActivityIndicator color={colors.accent} style={{ height: iconSize }} />
              ) : (
                icon
              )}
              <Text variant={isLarge ? 'row' : 'heading'} weight={600}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {photoAccess !== 'full' && (
        <Banner
          {...PHOTO_ACCESS_NOTICES[photoAccess]}
          icon={ImagesIcon}
          isAlert
          onPress={openSettings}
        />
      )}
      {scannedDirectoryName !== null && (
        <Card style={[layout.row, { paddingVertical: 4 }]}>
          <Text color="textSecondary" numberOfLines={1} style={layout.fill}>
            Reading {scannedDirectoryName}…
          </Text>
          <Button label="Cancel" variant="plain" isCompact onPress={cancelScan} />
        </Card>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  largeButton: { gap: 10, paddingVertical: 18, borderRadius: RADII.card },
  compactButton: { flexDirection: 'row', gap: 5, minHeight: 46, borderRadius: 14 },
});
