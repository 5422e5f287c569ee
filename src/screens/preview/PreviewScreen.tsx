import { useLocalSearchParams } from 'expo-router';

import { IconButton } from '@/ui/IconButton';
import { TrashIcon } from '@/ui/icons';
import { useCloseScreen } from '@/ui/navigation';
import { Screen } from '@/ui/screen/Screen';
import { StackHeader } from '@/ui/screen/StackHeader';

import { ArchiveNotFoundScreen } from '../archive/ArchiveNotFoundScreen';
import { useArchiveActions } from '../archive/useArchiveActions';
import { useArchive } from '../archive/useArchives';
import { ArchiveDetail } from './ArchiveDetail';
import { ExportButtons } from './ExportButtons';

export function PreviewScreen() {
  const archive = useArchive(useLocalSearchParams<{ archiveId: string }>().archiveId);
  const actions = useArchiveActions();
  const closeScreen = useCloseScreen();
  if (!archive) return <ArchiveNotFoundScreen />;
  return (
    <Screen
      header={
        <StackHeader title={archive.status === 'ready' ? 'Preview' : archive.name}>
          <IconButton
            icon={TrashIcon}
            label="Delete archive"
            isRaised
            onPress={() => actions.deleteArchive(archive, closeScreen)}
          />
        </StackHeader>
      }
      footer={archive.status === 'ready' && <ExportButtons archive={archive} actions={actions} />}
    >
      <ArchiveDetail archive={archive} />
    </Screen>
  );
}
