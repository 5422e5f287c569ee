import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import { useSnapshot } from 'valtio';

import { getProgressFraction, type JobProgress } from '@/archives/build/BuildJob';
import { getEntryName } from '@/common/entryPath';
import { getFileCategory } from '@/common/fileCategory';
import { formatByteProgress, formatCount, formatInteger } from '@/common/format';
import { Card } from '@/ui/Card';
import { FileName } from '@/ui/FileName';
import { CheckIcon, HourglassIcon } from '@/ui/icons';
import { CategoryTile } from '@/ui/IconTile';
import { layout, useSizeClass } from '@/ui/layout';
import { getProgressAccessibilityProps, ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { MOTION_DURATION_MS } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeProvider';
import { useAnnouncement } from '@/ui/useAnnouncement';

import { ZipperRing } from './ZipperRing';

const ANNOUNCEMENT_STEP_PERCENT = 25;

interface ProgressDisplayProps {
  archiveName: string;
  /** The job's proxy: only this component subscribes to its frequent updates. */
  liveProgress: JobProgress;
  isComplete: boolean;
}

export function ProgressDisplay({ archiveName, liveProgress, isComplete }: ProgressDisplayProps) {
  const { colors, isMotionEnabled } = useTheme();
  const { isShort, isWide } = useSizeClass();
  const isSideBySide = isShort && isWide;
  const gap = isShort ? 12 : 28;
  const progress = useSnapshot(liveProgress);
  const fraction = isComplete ? 1 : getProgressFraction(progress);
  const percent = Math.floor(fraction * 100);
  const announcedPercent = percent - (percent % ANNOUNCEMENT_STEP_PERCENT);
  useAnnouncement(isComplete ? `Archive ready: ${archiveName}` : `${announcedPercent}% built`);

  const figures = (
    <View style={[layout.center, { gap: 6 }]}>
      {isComplete && (
        <Animated.View
          entering={isMotionEnabled ? ZoomIn.duration(MOTION_DURATION_MS) : undefined}
          style={[layout.center, styles.successMark, { backgroundColor: colors.success }]}
        >
          <CheckIcon size={40} strokeWidth={3} color={colors.onAccent} />
        </Animated.View>
      )}
      {!isComplete && progress.phase === 'queued' && (
        <HourglassIcon size={56} color={colors.textSecondary} />
      )}
      {!isComplete && progress.phase !== 'queued' && (
        <View style={styles.percent}>
          <Text variant="hero" isTabular>
            {percent}
          </Text>
          <Text variant="title" weight={600} color="textSecondary" maxFontSizeMultiplier={1}>
            %
          </Text>
        </View>
      )}
      <Text
        variant={isShort ? 'caption' : 'body'}
        color="textSecondary"
        maxFontSizeMultiplier={1.1}
        isTabular
      >
        {formatByteProgress(progress.processedBytes, progress.totalBytes)}
      </Text>
    </View>
  );

  return (
    <View style={[isSideBySide && layout.row, { gap }]}>
      {isMotionEnabled ? (
        <View {...getProgressAccessibilityProps('Build progress', percent)} style={layout.center}>
          <ZipperRing fraction={fraction} size={isShort ? 230 : 300}>
            {figures}
          </ZipperRing>
        </View>
      ) : (
        <Card style={styles.staticProgress}>
          {figures}
          <ProgressBar label="Build progress" fraction={fraction} height={12} />
        </Card>
      )}
      <View style={[isSideBySide && layout.fill, { gap }]}>
        <View style={[layout.center, { gap: 4 }]}>
          <FileName name={archiveName} variant="title" />
          <Text color="textSecondary" align="center">
            {isComplete ? 'Your ZIP is ready' : describePhase(progress)}
          </Text>
        </View>
        {progress.phase !== 'queued' && (
          <View aria-hidden={isComplete} style={isComplete && layout.invisible}>
            <CurrentFileCard {...progress} />
          </View>
        )}
      </View>
    </View>
  );
}

function CurrentFileCard({ currentPath, processedFileCount, fileCount }: JobProgress) {
  const fileName = currentPath === null ? null : getEntryName(currentPath);
  const fileNumber = Math.min(processedFileCount + 1, fileCount);
  return (
    <Card style={[layout.row, styles.fileCard]}>
      <CategoryTile category={getFileCategory(fileName ?? '')} />
      <View style={layout.fill}>
        <FileName name={fileName ?? formatCount(fileCount, 'file')} />
        <Text variant="caption" isTabular>
          File {formatInteger(fileNumber)} of {formatInteger(fileCount)}
        </Text>
      </View>
    </Card>
  );
}

function describePhase({ phase, remainingMs }: JobProgress): string {
  switch (phase) {
    case 'queued':
      return 'Waiting for another build to finish';
    case 'waiting':
      return 'Waiting to compress';
    case 'preparing':
      return 'Preparing';
    case 'verifying':
      return 'Checking the archive';
    case 'compressing':
      return remainingMs === null ? 'Compressing' : describeRemainingTime(remainingMs / 1000);
  }
}

function describeRemainingTime(seconds: number): string {
  if (seconds < 10) return 'A few seconds left';
  if (seconds < 55) return `About ${Math.round(seconds / 10) * 10} seconds left`;
  return `About ${formatCount(Math.round(seconds / 60), 'minute')} left`;
}

const styles = StyleSheet.create({
  percent: { flexDirection: 'row', alignItems: 'baseline' },
  successMark: { width: 68, height: 68, borderRadius: 34 },
  staticProgress: { gap: 20, padding: 24 },
  fileCard: { paddingHorizontal: 14, paddingVertical: 10 },
});
