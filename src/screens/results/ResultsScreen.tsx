import { router, useLocalSearchParams } from 'expo-router';
import { View } from 'react-native';
import { sumBy } from 'remeda';

import { formatBytes, formatCount } from '@/common/format';
import type { EntitlementState } from '@/purchases/EntitlementService';
import { AnimatedList } from '@/ui/AnimatedList';
import { Button } from '@/ui/Button';
import { CheckIcon, ShareIcon } from '@/ui/icons';
import { useSizeClass } from '@/ui/layout';
import { Screen } from '@/ui/screen/Screen';
import { StackHeader } from '@/ui/screen/StackHeader';
import { Message } from '@/ui/StateView';
import { Text } from '@/ui/Text';
import { CARD_GAP } from '@/ui/theme/metrics';

import { ArchiveCard } from '../archive/ArchiveCard';
import { ArchiveNotFoundScreen } from '../archive/ArchiveNotFoundScreen';
import { StartNewZipButton } from '../archive/StartNewZipButton';
import { useArchiveActions } from '../archive/useArchiveActions';
import { useArchives } from '../archive/useArchives';
import { useEntitlement } from '../paywall/useEntitlement';
import { WarningsBanner } from '../preview/WarningsBanner';

/** The archives of a build that made several, with the price of exporting them. */
export function ResultsScreen() {
  const { jobId } = useLocalSearchParams<{ jobId: string }>();
  const archives = useArchives().filter((archive) => archive.jobId === jobId);
  const entitlement = useEntitlement();
  const actions = useArchiveActions();
  const { isShort } = useSizeClass();
  if (archives.length === 0) return <ArchiveNotFoundScreen />;

  const title = `${formatCount(archives.length, 'ZIP is', 'ZIPs are')} ready`;
  const lockedCount = archives.filter(({ unlockedBy }) => unlockedBy === 'none').length;
  const nextArchive = archives.find(({ exportedCount }) => exportedCount === 0);
  const fileCount = sumBy(archives, ({ entryCount }) => entryCount);
  const totalBytes = sumBy(archives, ({ sizeBytes }) => sizeBytes);

  return (
    <Screen
      header={<StackHeader title={isShort ? title : 'Your ZIPs'} />}
      footer={
        <>
          {nextArchive && (
            <Button
              label={`Export ZIP ${archives.indexOf(nextArchive) + 1} of ${archives.length}`}
              icon={ShareIcon}
              onPress={() => actions.exportArchive(nextArchive, 'shareSheet')}
            />
          )}
          <Text variant="caption" align="center">
            {describePrice(lockedCount, entitlement)}
          </Text>
        </>
      }
    >
      <AnimatedList
        data={archives}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <View style={{ gap: 20, marginTop: isShort ? 0 : CARD_GAP, marginBottom: CARD_GAP }}>
            {!isShort && (
              <Message
                icon={CheckIcon}
                tone="success"
                title={title}
                message={`${formatCount(fileCount, 'file')} · ${formatBytes(totalBytes)}. Each ZIP opens on its own.`}
              />
            )}
            <WarningsBanner archiveId={jobId} scope="build" />
          </View>
        }
        ListFooterComponent={<StartNewZipButton />}
        renderItem={({ item: archive }) => (
          <ArchiveCard
            archive={archive}
            actions={actions}
            exportButton={{ label: 'Export', icon: ShareIcon }}
            onPress={() => router.navigate(`/preview/${archive.id}`)}
          />
        )}
      />
    </Screen>
  );
}

function describePrice(lockedCount: number, { planStatus, credits }: EntitlementState): string {
  if (lockedCount === 0) return 'All unlocked. Export them as often as you like.';
  if (planStatus === 'active') return 'Exporting them is included in your plan.';
  return `Exporting them all uses ${formatCount(lockedCount, 'credit')}. You have ${credits}.`;
}
