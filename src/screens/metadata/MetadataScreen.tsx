import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { LockIcon } from '@/ui/icons';

import { ArchiveNotFoundScreen } from '../archive/ArchiveNotFoundScreen';
import { useArchive } from '../archive/useArchives';
import { MessageScreen } from '../common/MessageScreen';
import { useEntitlement } from '../paywall/useEntitlement';
import { showPaywall } from '../paywall/usePaywall';
import { MetadataEditor } from './MetadataEditor';

export function MetadataScreen() {
  const archive = useArchive(useLocalSearchParams<{ archiveId: string }>().archiveId);
  const hasPlan = useEntitlement().planStatus === 'active';
  // A plan that lapses during an edit locks Save, and does not discard what was typed.
  const [hadPlan] = useState(hasPlan);

  if (!archive) return <ArchiveNotFoundScreen />;
  if (archive.status !== 'ready') return <Redirect href={`/preview/${archive.id}`} />;
  if (hasPlan || hadPlan) return <MetadataEditor key={archive.id} archive={archive} />;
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
