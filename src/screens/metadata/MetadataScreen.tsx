import { Redirect, useLocalSearchParams } from 'expo-router';

import { LockIcon } from '@/ui/icons';

import { ArchiveNotFoundScreen } from '../archive/ArchiveNotFoundScreen';
import { useArchive } from '../archive/useArchives';
import { MessageScreen } from '../common/MessageScreen';
import { useHasHadPlan } from '../paywall/useHasHadPlan';
import { showPaywall } from '../paywall/usePaywall';
import { MetadataEditor } from './MetadataEditor';

export function MetadataScreen() {
  const archive = useArchive(useLocalSearchParams<{ archiveId: string }>().archiveId);
  const hasHadPlan = useHasHadPlan();

  if (!archive) return <ArchiveNotFoundScreen />;
  if (archive.status !== 'ready') return <Redirect href={`/preview/${archive.id}`} />;
  if (hasHadPlan) return <MetadataEditor key={archive.id} archive={archive} />;
  return (
    <MessageScreen
      headerTitle="Edit metadata"
      icon={LockIcon}
      title="A premium tool"
      message="Go unlimited to edit an archive's comment, file names and dates."
      action={{ label: 'See plans', onPress: () => showPaywall('metadata') }}
    />
  );
}
