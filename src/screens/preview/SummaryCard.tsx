import { StyleSheet, View } from 'react-native';

import type { Archive } from '@/archives/Archive';
import { formatBytes, formatCount } from '@/common/format';
import { ArchiveGlyph } from '@/ui/ArchiveGlyph';
import { Badge } from '@/ui/Badge';
import { Card } from '@/ui/Card';
import { CheckIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { SegmentedBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import type { ColorName } from '@/ui/theme/colors';
import { useTheme } from '@/ui/theme/ThemeProvider';

import { formatDateAndTime } from '../archive/formatArchiveDate';
import { ProtectedBadge } from '../archive/ProtectedBadge';

export function SummaryCard({ archive }: { archive: Archive }) {
  const { colors } = useTheme();
  const savedBytes = Math.max(0, archive.originalBytes - archive.sizeBytes);
  // No archive is 100% smaller, however well it rounds.
  const savedPercent = Math.min(
    99,
    Math.round((100 * savedBytes) / Math.max(1, archive.originalBytes)),
  );
  return (
    <Card>
      <View style={[layout.row, { alignItems: 'flex-start' }]}>
        <ArchiveGlyph height={54} />
        <View style={[layout.fill, { gap: 4 }]}>
          <Text role="heading" variant="headline">
            {archive.name}
          </Text>
          <View style={[layout.wrappingRow, { rowGap: 4 }]}>
            <Badge label="Checked" tone="success" icon={CheckIcon} />
            {archive.isEncrypted && <ProtectedBadge />}
            <Text variant="caption">
              {formatCount(archive.entryCount, 'file')} · {formatDateAndTime(archive.createdAtMs)}
            </Text>
          </View>
        </View>
      </View>
      <SegmentedBar
        segments={[
          { color: colors.accent, weight: 100 - savedPercent },
          { color: colors.track, weight: savedPercent },
        ]}
      />
      <View style={[layout.wrappingRow, styles.figures]}>
        <Figure label="ZIP size" value={formatBytes(archive.sizeBytes)} />
        <Figure label="Original" value={formatBytes(archive.originalBytes)} />
        <Figure
          label="Smaller"
          value={`${savedPercent}%`}
          color={savedPercent > 0 ? 'success' : 'text'}
        />
      </View>
      {archive.comment !== '' && (
        <Text color="textSecondary" numberOfLines={4}>
          {archive.comment}
        </Text>
      )}
    </Card>
  );
}

function Figure({ label, value, color }: { label: string; value: string; color?: ColorName }) {
  return (
    <View accessible aria-label={`${label} ${value}`} style={styles.figure}>
      <Text variant="headline" color={color}>
        {value}
      </Text>
      <Text variant="caption">{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ figures: { rowGap: 8 }, figure: { flexGrow: 1 } });
