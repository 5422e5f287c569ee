import { StyleSheet, View } from 'react-native';
import { useSnapshot } from 'valtio';

import type { Archive } from '@/archives/Archive';
import { getProgressFraction, type JobProgress } from '@/archives/build/BuildJob';
import { formatByteProgress, formatBytes, formatCount } from '@/common/format';
import { useServices } from '@/services/ServicesContext';
import { ArchiveGlyph } from '@/ui/ArchiveGlyph';
import { Badge, type BadgeProps } from '@/ui/Badge';
import { Button, type ButtonProps } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { FileName } from '@/ui/FileName';
import { BanIcon, HourglassIcon, LockIcon, LockOpenIcon, TriangleAlertIcon } from '@/ui/icons';
import { layout, useSizeClass } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { CARD_GAP, CARD_PADDING } from '@/ui/theme/metrics';
import { useTheme } from '@/ui/theme/ThemeProvider';
import { Touchable } from '@/ui/Touchable';

import { useEntitlement } from '../paywall/useEntitlement';
import { ArchiveMenuButton } from './ArchiveMenuButton';
import { formatShortDate } from './formatArchiveDate';
import { ProtectedBadge } from './ProtectedBadge';
import type { ArchiveActions } from './useArchiveActions';

interface ArchiveCardProps {
  archive: Archive;
  actions: ArchiveActions;
  exportButton: Pick<ButtonProps, 'label' | 'icon'>;
  isSelected?: boolean;
  onPress: () => void;
}

export function ArchiveCard({
  archive,
  actions,
  exportButton,
  isSelected,
  onPress,
}: ArchiveCardProps) {
  const { colors } = useTheme();
  const { buildService } = useServices();
  const { isNarrow } = useSizeClass();
  const { planStatus } = useEntitlement();
  const badgeInset = { paddingLeft: isNarrow ? CARD_PADDING : 62 };
  const liveProgress =
    archive.status === 'building' ? buildService.findJob(archive.id)?.progress : undefined;

  return (
    <Card style={[styles.card, isSelected && { boxShadow: `inset 0 0 0 2px ${colors.accent}` }]}>
      <View style={styles.titleRow}>
        <Touchable
          aria-label={archive.isEncrypted ? `${archive.name}, protected` : archive.name}
          accessibilityHint={describeArchive(archive)}
          aria-selected={isSelected}
          onPress={onPress}
          style={[layout.row, layout.fill, styles.summary]}
        >
          <ArchiveGlyph
            height={42}
            isMuted={archive.status === 'failed' || archive.status === 'cancelled'}
          />
          <View style={layout.fill}>
            <FileName name={archive.name} weight={600} />
            {liveProgress ? (
              <LiveProgress liveProgress={liveProgress} />
            ) : (
              <Text variant="caption" numberOfLines={3}>
                {describeArchive(archive)}
              </Text>
            )}
          </View>
        </Touchable>
        <ArchiveMenuButton archive={archive} actions={actions} />
      </View>
      {archive.isEncrypted && archive.status === 'ready' && (
        <View style={[styles.protection, badgeInset]}>
          <ProtectedBadge />
        </View>
      )}
      {!liveProgress && (
        <View style={[layout.splitRow, styles.statusRow, badgeInset]}>
          <Badge {...getStatusBadge(archive, planStatus === 'active')} />
          {archive.status === 'ready' && (
            <Button
              {...exportButton}
              accessibilityLabel={`${exportButton.label} ${archive.name}`}
              variant="plain"
              isCompact
              isBusy={actions.savingArchiveId === archive.id}
              onPress={() => actions.exportArchive(archive, 'shareSheet')}
            />
          )}
        </View>
      )}
    </Card>
  );
}

function LiveProgress({ liveProgress }: { liveProgress: JobProgress }) {
  const progress = useSnapshot(liveProgress);
  const byteProgress = formatByteProgress(progress.processedBytes, progress.totalBytes);
  return (
    <View style={styles.liveProgress}>
      <Text variant="caption" isTabular>
        {progress.phase === 'queued' ? 'Waiting for another build' : `Building · ${byteProgress}`}
      </Text>
      {progress.phase === 'queued' ? (
        <View style={layout.row}>
          <Badge label="Queued" icon={HourglassIcon} />
        </View>
      ) : (
        <ProgressBar label="Build progress" fraction={getProgressFraction(progress)} />
      )}
    </View>
  );
}

function describeArchive({ status, sizeBytes, entryCount, error, createdAtMs }: Archive): string {
  const outcomes = {
    building: 'Building',
    ready: `${formatBytes(sizeBytes)} · ${formatCount(entryCount, 'file')}`,
    failed: error ?? '',
    cancelled: 'Nothing was saved',
  };
  return `${outcomes[status]} · ${formatShortDate(createdAtMs)}`;
}

function getStatusBadge({ status, unlockedBy }: Archive, hasPlan: boolean): BadgeProps {
  if (status === 'failed') return { label: 'Failed', tone: 'danger', icon: TriangleAlertIcon };
  if (status === 'cancelled') return { label: 'Cancelled', icon: BanIcon };
  if (unlockedBy !== 'none') return { label: 'Unlocked', tone: 'success', icon: LockOpenIcon };
  return hasPlan ? { label: 'Ready', tone: 'success' } : { label: 'Locked', icon: LockIcon };
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, marginBottom: CARD_GAP, paddingBottom: 6 },
  titleRow: { flexDirection: 'row', alignItems: 'flex-start', paddingTop: 14, paddingRight: 4 },
  summary: { alignItems: 'flex-start', paddingLeft: CARD_PADDING },
  statusRow: { minHeight: 44, paddingRight: CARD_PADDING },
  protection: { flexDirection: 'row', marginTop: 10 },
  // The bar extends beneath the menu button, to the card's padding.
  liveProgress: { gap: 12, marginRight: -32, paddingBottom: 14 },
});
