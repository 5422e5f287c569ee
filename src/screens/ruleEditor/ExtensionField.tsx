import { useState } from 'react';
import { View } from 'react-native';

import { Chip } from '@/ui/Chip';
import { IconButton } from '@/ui/IconButton';
import { CheckIcon, PlusIcon, XIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { TextField } from '@/ui/TextField';

import type { ExtensionList } from './useExtensionList';

/** What someone has typed on the way to "*.jpg". */
const INCOMPLETE_ENDING_PATTERN = /(^|[\s,;])[*.]+$/;

interface ExtensionFieldProps {
  label: 'Include' | 'Exclude';
  list: ExtensionList;
  wasSubmitted: boolean;
}

export function ExtensionField({ label, list, wasSubmitted }: ExtensionFieldProps) {
  const [isAdding, setIsAdding] = useState(false);
  const verb = label.toLowerCase();
  const isStillTyping = !wasSubmitted && INCOMPLETE_ENDING_PATTERN.test(list.typedText);

  function finishAdding() {
    if (list.errorMessage !== null) return;
    list.addTypedExtensions();
    setIsAdding(false);
  }

  return (
    <View style={{ gap: isAdding ? 4 : 2, marginBottom: isAdding ? 8 : 0 }}>
      <Text variant="caption">{label}</Text>
      <View style={layout.wrappingRow}>
        {list.addedExtensions.map((extension) => (
          <Chip
            key={extension}
            label={extension}
            accessibilityLabel={`Remove ${extension} from ${label}`}
            trailingIcon={XIcon}
            isHighlighted
            onPress={() => list.removeExtension(extension)}
          />
        ))}
        {!isAdding && (
          <Chip
            label="Add"
            accessibilityLabel={`Add file types to ${verb}`}
            leadingIcon={PlusIcon}
            onPress={() => setIsAdding(true)}
          />
        )}
      </View>
      {isAdding && (
        <TextField
          label={`File types to ${verb}`}
          isLabelHidden
          placeholder="jpg, png, tar.gz"
          autoFocus
          autoCapitalize="none"
          returnKeyType="done"
          value={list.typedText}
          errorMessage={isStillTyping ? null : list.errorMessage}
          onChangeText={list.setTypedText}
          onSubmitEditing={finishAdding}
          accessory={
            <IconButton
              icon={CheckIcon}
              color="accent"
              label={`Done adding to ${label}`}
              onPress={finishAdding}
            />
          }
        />
      )}
    </View>
  );
}
