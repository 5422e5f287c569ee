import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Archive } from '@/archives/Archive';
import type { EntryNode } from '@/archives/entryTree';
import type { MetadataEdit } from '@/archives/metadata/MetadataService';
import { formatInteger } from '@/common/format';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { FileName } from '@/ui/FileName';
import { IconButton } from '@/ui/IconButton';
import { LockIcon, PencilIcon, UndoIcon } from '@/ui/icons';
import { ProgressBar } from '@/ui/ProgressBar';
import { Screen } from '@/ui/screen/Screen';
import { StackHeader } from '@/ui/screen/StackHeader';
import { SectionHeader } from '@/ui/SectionHeader';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';
import { FieldError, Input } from '@/ui/TextField';
import { useShowToast } from '@/ui/toast/ToastProvider';
import { useAction } from '@/ui/useAction';
import { validateComment } from '@/zip/validateComment';

import { EntryTreeList } from '../archive/EntryTreeList';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { usePaywall } from '../paywall/usePaywall';
import { useRenames } from './useRenames';

const TIMESTAMP_POLICIES = [
  { value: 'original', label: 'Keep original' },
  { value: 'now', label: 'Set all to now' },
] as const;

export function MetadataEditor({ archive }: { archive: Archive }) {
  const [comment, setComment] = useState(archive.comment);
  const [timestampPolicy, setTimestampPolicy] = useState(archive.timestampPolicy);
  const { renames, promptRename, undoRename } = useRenames();
  const hasChanges =
    comment !== archive.comment || timestampPolicy !== archive.timestampPolicy || renames.size > 0;
  const leaveScreen = useDiscardGuard(hasChanges);
  const commentError = validateComment(comment);

  const listHeader = (
    <>
      <SectionHeader title="Comment" />
      <Card>
        <Input
          label="Comment"
          placeholder="A note for whoever opens this ZIP"
          variant="body"
          multiline
          autoCorrect
          value={comment}
          onChangeText={setComment}
          style={styles.comment}
        />
        <FieldError message={commentError} />
      </Card>
      <SectionHeader title="File dates" />
      <Card style={{ padding: 12 }}>
        <SegmentedControl
          label="File dates"
          options={TIMESTAMP_POLICIES}
          value={timestampPolicy}
          onChange={setTimestampPolicy}
        />
      </Card>
      <SectionHeader title="Names">
        {renames.size > 0 && (
          <Text variant="caption" weight={600}>
            {formatInteger(renames.size)} renamed
          </Text>
        )}
      </SectionHeader>
    </>
  );

  return (
    <Screen
      header={<StackHeader title="Edit metadata" exitKind="close" />}
      footer={
        <SaveButton
          archiveId={archive.id}
          edit={{ comment, timestampPolicy, renames }}
          isDisabled={!hasChanges || commentError !== null}
          onSaved={leaveScreen}
        />
      }
    >
      <EntryTreeList
        archive={archive}
        header={listHeader}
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
    </Screen>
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

interface SaveButtonProps {
  archiveId: string;
  edit: MetadataEdit;
  isDisabled: boolean;
  onSaved: () => void;
}

function SaveButton({ archiveId, edit, isDisabled, onSaved }: SaveButtonProps) {
  const { metadataService } = useServices();
  const { isLocked, requirePlan } = usePaywall();
  const showToast = useShowToast();
  const [percent, setPercent] = useState(0);
  const [saveEdit, isSaving] = useAction(async () => {
    setPercent(0);
    if (!(await requirePlan('metadata'))) return;
    await metadataService.editMetadata(archiveId, edit, (fraction) =>
      setPercent(Math.floor(fraction * 100)),
    );
    showToast({ message: 'Changes saved' });
    onSaved();
  });
  return (
    <>
      {isSaving && <ProgressBar label="Saving changes" fraction={percent / 100} />}
      <Button
        label="Save changes"
        icon={isLocked ? LockIcon : undefined}
        isBusy={isSaving}
        isDisabled={isDisabled}
        onPress={saveEdit}
      />
    </>
  );
}

const styles = StyleSheet.create({
  comment: { minHeight: 66, maxHeight: 110, textAlignVertical: 'top' },
  rowButtons: { flexDirection: 'row', paddingRight: 4 },
});
