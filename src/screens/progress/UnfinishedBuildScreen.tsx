import { router } from 'expo-router';

import type { Archive } from '@/archives/Archive';
import type { BuildJob } from '@/archives/build/BuildJob';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { BanIcon, RulerIcon, TriangleAlertIcon } from '@/ui/icons';
import { useCloseScreen } from '@/ui/navigation';
import { Screen } from '@/ui/screen/Screen';
import { StackHeader } from '@/ui/screen/StackHeader';
import { StateView, type MessageProps } from '@/ui/StateView';
import { useAction } from '@/ui/useAction';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { addRemedy } from '../archive/addRemedy';
import { describeOversizedFiles } from '../common/describeOversizedFiles';

export function UnfinishedBuildScreen({ archive, job }: { archive: Archive; job: BuildJob }) {
  const { buildService } = useServices();
  const closeScreen = useCloseScreen();
  const { confirmLabel, ...messageProps } = describeOutcome(job);
  useAnnouncement(`${messageProps.title}. ${messageProps.message}`);
  const [retryBuild, isRetrying] = useAction(async () => {
    router.setParams({ jobId: await buildService.retryBuild(archive.id) });
  });

  return (
    <Screen
      header={<StackHeader title={archive.name} />}
      footer={
        <>
          {confirmLabel !== undefined && (
            <Button label={confirmLabel} isBusy={isRetrying} onPress={retryBuild} />
          )}
          <Button
            label="Go back"
            variant={confirmLabel === undefined ? 'primary' : 'plain'}
            onPress={closeScreen}
          />
        </>
      }
    >
      <StateView {...messageProps} />
    </Screen>
  );
}

function describeOutcome({
  errorMessage,
  oversizedFiles,
}: BuildJob): MessageProps & { confirmLabel?: string } {
  if (errorMessage === null) {
    return {
      icon: BanIcon,
      tone: 'neutral',
      title: 'Build cancelled',
      message: 'Nothing was saved, and your files are unchanged.',
    };
  }
  if (oversizedFiles.length > 0) {
    return { icon: RulerIcon, tone: 'warning', ...describeOversizedFiles(oversizedFiles) };
  }
  return {
    icon: TriangleAlertIcon,
    tone: 'danger',
    title: 'Build failed',
    message: addRemedy(errorMessage),
    confirmLabel: 'Try again',
  };
}
