import { StyleSheet, View } from 'react-native';

import type { Archive } from '@/archives/Archive';
import type { EntryNode } from '@/archives/entryTree';
import { FileName } from '@/ui/FileName';
import { IconButton } from '@/ui/IconButton';
import { PencilIcon, UndoIcon } from '@/ui/icons';

import { MetadataForm } from './MetadataForm';
import { useRenames } from './useRenames';

/** Holds the renames outside the form, so that typing a comment renders no entry row. */
export function MetadataEditor({ archive }: { archive: Archive }) {
  const { renames, promptRename, undoRename } = useRenames();
  return (
    <MetadataForm
      archive={archive}
      renames={renames}
      renderLabel={(node) => <EntryName node={node} newName={renames.get(node.path)} />}
      renderAccessory={(node) => (
        <View style={styles.rowButtons}>
          {renames.has(node.path) && (
            <IconButton
              icon={UndoIcon}
              color="accent"
              label={`Undo rename of ${node.name}`}
              onPress={() => undoRename(node)}
            />
          )}
          <IconButton
            icon={PencilIcon}
            label={`Rename ${node.name}`}
            onPress={() => promptRename(node)}
          />
        </View>
      )}
    />
  );
}

function EntryName({ node, newName }: { node: EntryNode; newName: string | undefined }) {
  if (newName === undefined) return <FileName name={node.name} />;
  return (
    <>
      <FileName name={newName} color="accent" />
      <FileName name={`was ${node.name}`} variant="caption" />
    </>
  );
}

const styles = StyleSheet.create({ rowButtons: { flexDirection: 'row', paddingRight: 4 } });
