import { router } from 'expo-router';
import { useRef } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type TextInput } from 'react-native';
import { useSnapshot } from 'valtio';

import { createNameAllocator, sanitizeBaseName, validateArchiveName } from '@/archives/archiveName';
import { useServices } from '@/services/ServicesContext';
import { ArchiveGlyph } from '@/ui/ArchiveGlyph';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { IconButton } from '@/ui/IconButton';
import { CircleXIcon, LockIcon, PencilIcon } from '@/ui/icons';
import { layout, useSizeClass } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { FieldError, Input } from '@/ui/TextField';
import { CARD_PADDING } from '@/ui/theme/metrics';
import { useAction } from '@/ui/useAction';

import { useArchives } from '../archive/useArchives';
import { usePaywall } from '../paywall/usePaywall';

/** About as many characters as the field shows at once on a small phone. */
const VISIBLE_NAME_LENGTH = 20;

interface NameCardProps {
  name: string;
  /** Null once the user has typed a name. */
  selectedPresetId: string | null;
  onChangeName: (name: string) => void;
  onSelectPreset: (presetId: string) => void;
}

export function NameCard({ name, selectedPresetId, onChangeName, onSelectPreset }: NameCardProps) {
  const { presets } = useSnapshot(useServices().ruleService.state);
  const archives = useArchives();
  const { isLocked, requirePlan } = usePaywall();
  const { isNarrow } = useSizeClass();
  const { fontScale } = useWindowDimensions();
  const inputRef = useRef<TextInput>(null);
  const [openPresets] = useAction(async () => {
    if (await requirePlan('rules')) router.navigate('/presets');
  });

  const errorMessage = validateArchiveName(name);
  const finalName = createNameAllocator(archives)(sanitizeBaseName(name));
  const isOverflowing = name.length * fontScale > VISIBLE_NAME_LENGTH;
  // Yoga truncates the invisible copy of an overflowing name, which would misplace the extension.
  const isExtensionInline = errorMessage === null && finalName === `${name}.zip` && !isOverflowing;
  const variant = isNarrow ? 'button' : 'headline';

  function clearName() {
    onChangeName('');
    inputRef.current?.focus();
  }

  return (
    <Card style={styles.card}>
      <View style={[layout.row, styles.nameRow]}>
        {!isNarrow && <ArchiveGlyph height={48} />}
        <View style={layout.fill}>
          <Text variant="caption" style={styles.label}>
            Archive name
          </Text>
          <View>
            {isExtensionInline && (
              // An invisible copy of the name places the extension right after the typed text.
              <View aria-hidden style={styles.extensionOverlay}>
                <Text variant={variant} numberOfLines={1} style={styles.invisibleName}>
                  {name}
                </Text>
                <Text variant={variant} weight={500} color="textSecondary" style={styles.extension}>
                  .zip
                </Text>
              </View>
            )}
            <Input
              ref={inputRef}
              label="Archive name"
              placeholder="Name your ZIP"
              variant={variant}
              returnKeyType="done"
              value={name}
              onChangeText={onChangeName}
            />
          </View>
        </View>
        <View style={styles.clearButton}>
          {name !== '' && <IconButton icon={CircleXIcon} label="Clear name" onPress={clearName} />}
        </View>
      </View>
      {!isExtensionInline && (
        <View style={styles.inset}>
          <FieldError message={errorMessage} />
          {errorMessage === null && <Text variant="caption">Will be saved as {finalName}</Text>}
        </View>
      )}
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.inset, { gap: 8 }]}
      >
        {presets.map(({ id, label }) => (
          <Chip
            key={id}
            label={label}
            isSelected={id === selectedPresetId}
            onPress={() => onSelectPreset(id)}
          />
        ))}
        <Chip
          label="My presets"
          accessibilityLabel={isLocked ? 'My presets, Premium' : undefined}
          leadingIcon={isLocked ? LockIcon : PencilIcon}
          onPress={openPresets}
        />
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 4, paddingHorizontal: 0, paddingBottom: 12, overflow: 'hidden' },
  nameRow: { paddingLeft: CARD_PADDING, paddingRight: 4 },
  label: { marginBottom: -8, marginTop: 4 },
  clearButton: { marginLeft: -12 },
  inset: { paddingHorizontal: CARD_PADDING },
  extensionOverlay: {
    position: 'absolute',
    inset: 0,
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  invisibleName: { flexShrink: 0, opacity: 0 },
  extension: { flexShrink: 0, marginTop: 1 },
});
