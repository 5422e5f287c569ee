import { Redirect, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSnapshot } from 'valtio';

import type { Archive } from '@/archives/Archive';
import type { BuildJob } from '@/archives/build/BuildJob';
import { useServices } from '@/services/ServicesContext';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { ZapIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { showTab } from '@/ui/navigation';
import { NavigationRow } from '@/ui/rows/NavigationRow';
import { Screen } from '@/ui/screen/Screen';
import { StackHeader } from '@/ui/screen/StackHeader';
import { useTheme } from '@/ui/theme/ThemeProvider';
import { useAction } from '@/ui/useAction';

import { getResultHref } from '../archive/getResultHref';
import { useArchive } from '../archive/useArchives';
import { useEntitlement } from '../paywall/useEntitlement';
import { showPaywall } from '../paywall/usePaywall';
import { ProgressDisplay } from './ProgressDisplay';
import { UnfinishedBuildScreen } from './UnfinishedBuildScreen';
import { useShowResult } from './useShowResult';

const RESULT_DELAY_MS = 800;

export function ProgressScreen() {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const job = useServices().buildService.findJob(jobId);
  const archive = useArchive(jobId);
  // A job of an earlier process has only its record, which Preview explains.
  if (!job || !archive) return <Redirect href={getResultHref(jobId, [])} />;
  return <JobScreen key={jobId} job={job} archive={archive} />;
}

function JobScreen({ job, archive }: { job: BuildJob; archive: Archive }) {
  const { appLifecycle, buildService } = useServices();
  const { isMotionEnabled } = useTheme();
  const { status } = useSnapshot(job);
  const isQueued = useSnapshot(job.progress).phase === 'queued';
  const isFocused = useIsFocused();
  const showResult = useShowResult(archive.id);
  const [cancelBuild, isCancelling] = useAction(() => buildService.cancelBuild(archive.id));

  useEffect(() => {
    if (isFocused && status === 'active') return appLifecycle.acquireWakeLock();
  }, [appLifecycle, isFocused, status]);

  useEffect(() => {
    if (!isFocused || status !== 'ready') return;
    const timer = setTimeout(showResult, isMotionEnabled ? RESULT_DELAY_MS : 0);
    return () => clearTimeout(timer);
  }, [isFocused, isMotionEnabled, showResult, status]);

  if (status === 'failed' || status === 'cancelled')
    return <UnfinishedBuildScreen archive={archive} job={job} />;
  return (
    <Screen
      header={
        <StackHeader
          title={status === 'ready' ? 'Done' : isQueued ? 'Queued' : 'Building'}
          exitKind="minimize"
          onExit={() => showTab('/recents')}
        />
      }
      footer={
        <Button
          label="Cancel"
          variant="tonalDestructive"
          isBusy={isCancelling}
          isDisabled={status === 'ready'}
          onPress={cancelBuild}
          style={status === 'ready' && layout.invisible}
        />
      }
    >
      <ScrollView contentContainerStyle={[layout.listContent, styles.content]}>
        <ProgressDisplay
          archiveName={archive.name}
          liveProgress={job.progress}
          isComplete={status === 'ready'}
        />
        {isQueued && <PriorityOffer />}
      </ScrollView>
    </Screen>
  );
}

function PriorityOffer() {
  const { planStatus } = useEntitlement();
  if (planStatus === 'active') return null;
  return (
    <RowGroup>
      <NavigationRow
        icon={ZapIcon}
        label="Skip the queue"
        description="Run two builds at once"
        isLocked
        onPress={() => showPaywall('priority')}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center', gap: 28 } });
