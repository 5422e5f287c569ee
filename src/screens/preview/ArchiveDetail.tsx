import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import type { Archive } from '@/archives/Archive';
import type { EntryNode } from '@/archives/entryTree';
import { getUserMessage } from '@/common/AppError';
import { formatBytes } from '@/common/format';
import { Button } from '@/ui/Button';
import { FileName } from '@/ui/FileName';
import {
  BanIcon,
  FileXIcon,
  HourglassIcon,
  LockIcon,
  PencilIcon,
  TriangleAlertIcon,
} from '@/ui/icons';
import { layout } from '@/ui/layout';
import { SectionHeader } from '@/ui/SectionHeader';
import { StateView } from '@/ui/StateView';
import { Text } from '@/ui/Text';
import { useAction } from '@/ui/useAction';

import { addRemedy } from '../archive/addRemedy';
import { EntryTreeList } from '../archive/EntryTreeList';
import { OPEN_STAGING_ACTION } from '../common/MessageScreen';
import { usePaywall } from '../paywall/usePaywall';
import { SummaryCard } from './SummaryCard';
import { useFileCheck } from './useFileCheck';
import { WarningsBanner } from './WarningsBanner';

/** The body of Preview, and of the second pane of Recents. */
export function ArchiveDetail({ archive }: { archive: Archive }) {
  switch (archive.status) {
    case 'ready':
      // A metadata edit writes a new file, whose entries must be read again.
      return <ArchiveContents key={archive.filePath} archive={archive} />;
    case 'building':
      return (
        <StateView
          icon={HourglassIcon}
          title="Still building"
          message={`${archive.name} can be previewed as soon as it is ready.`}
          action={{
            label: 'Show progress',
            onPress: () => router.navigate(`/progress/${archive.id}`),
          }}
        />
      );
    case 'failed':
      return (
        <StateView
          icon={TriangleAlertIcon}
          tone="danger"
          title="Build failed"
          message={addRemedy(archive.error ?? '')}
          action={OPEN_STAGING_ACTION}
        />
      );
    case 'cancelled':
      return (
        <StateView
          icon={BanIcon}
          tone="neutral"
          title="Build cancelled"
          message={`${archive.name} was not saved.`}
          action={OPEN_STAGING_ACTION}
        />
      );
  }
}

function ArchiveContents({ archive }: { archive: Archive }) {
  const { isLocked, requirePlan } = usePaywall();
  const fileCheck = useFileCheck(archive.id);
  const [editMetadata] = useAction(async () => {
    if (await requirePlan('metadata')) router.navigate(`/metadata/${archive.id}`);
  });

  if (fileCheck.status === 'failed') {
    return (
      <StateView
        icon={FileXIcon}
        tone="danger"
        title="This ZIP can't be opened"
        message={getUserMessage(fileCheck.error)}
        action={OPEN_STAGING_ACTION}
      />
    );
  }

  const header = (
    <>
      <View style={layout.stack}>
        <SummaryCard archive={archive} />
        <WarningsBanner archiveId={archive.id} scope="archive" />
      </View>
      <SectionHeader title="Contents">
        <Button
          label="Edit metadata"
          accessibilityLabel={isLocked ? 'Edit metadata, Premium' : undefined}
          icon={isLocked ? LockIcon : PencilIcon}
          variant="plain"
          isCompact
          onPress={editMetadata}
        />
      </SectionHeader>
    </>
  );
  return (
    <EntryTreeList
      archiveId={archive.id}
      header={header}
      renderLabel={renderEntryName}
      renderAccessory={renderEntrySizes}
    />
  );
}

function renderEntryName({ name }: EntryNode) {
  return <FileName name={name} variant="heading" weight={500} />;
}

function renderEntrySizes(node: EntryNode) {
  return (
    <View accessible style={styles.sizes}>
      <Text variant="caption" color="text" weight={500}>
        {formatBytes(node.compressedBytes)}
      </Text>
      <Text variant="badge" color="textSecondary" weight={400}>
        was {formatBytes(node.originalBytes)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  sizes: { alignItems: 'flex-end', paddingRight: 14, paddingLeft: 4 },
});
