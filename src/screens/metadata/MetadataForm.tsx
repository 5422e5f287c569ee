import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Archive } from '@/archives/Archive';
import type { Renames } from '@/archives/metadata/renames';
import { formatInteger } from '@/common/format';
import { Card } from '@/ui/Card';
import { layout } from '@/ui/layout';
import { Screen } from '@/ui/screen/Screen';
import { StackHeader } from '@/ui/screen/StackHeader';
import { SectionHeader } from '@/ui/SectionHeader';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';
import { FieldError, Input } from '@/ui/TextField';
import { validateComment } from '@/zip/validateComment';

import type { EntryRenderers } from '../archive/EntryRow';
import { EntryTreeList } from '../archive/EntryTreeList';
import { useDiscardGuard } from '../common/useDiscardGuard';
import { SaveButton } from './SaveButton';

const TIMESTAMP_POLICIES = [
  { value: 'original', label: 'Keep original' },
  { value: 'now', label: 'Set all to now' },
] as const;

interface MetadataFormProps extends EntryRenderers {
  archive: Archive;
  renames: Renames;
}

export function MetadataForm({ archive, renames, ...renderers }: MetadataFormProps) {
  const [comment, setComment] = useState(archive.comment);
  const [timestampPolicy, setTimestampPolicy] = useState(archive.timestampPolicy);
  const [isSaving, setIsSaving] = useState(false);
  const hasChanges =
    comment !== archive.comment || timestampPolicy !== archive.timestampPolicy || renames.size > 0;
  const leaveScreen = useDiscardGuard({ hasChanges, isSaving });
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
          onSavingChange={setIsSaving}
          onSaved={leaveScreen}
        />
      }
    >
      <View style={[layout.fill, { pointerEvents: isSaving ? 'none' : 'auto' }]}>
        <EntryTreeList {...renderers} archiveId={archive.id} header={listHeader} hasInput />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  comment: { minHeight: 66, maxHeight: 110, textAlignVertical: 'top' },
});
