import { StyleSheet, View } from 'react-native';

import { getFileCategory } from '@/common/fileCategory';
import { formatBytes, formatCount } from '@/common/format';
import {
  getWastedBytes,
  type DuplicateGroup,
  type StagedFile,
} from '@/staging/duplicates/findDuplicates';
import { Button } from '@/ui/Button';
import { CardSegment } from '@/ui/Card';
import { FileName } from '@/ui/FileName';
import { IconButton } from '@/ui/IconButton';
import { CircleMinusIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { Text } from '@/ui/Text';
import { CARD_GAP, CARD_PADDING } from '@/ui/theme/metrics';

import { FileThumbnail } from '../common/FileThumbnail';
import { useRemoveSources } from '../common/useRemoveSources';

interface DuplicateRowProps {
  group: DuplicateGroup;
  file: StagedFile;
  index: number;
}

/** Flattens the groups, so that a group of thousands of files is virtualised too. */
export function listDuplicateRows(groups: DuplicateGroup[]): DuplicateRowProps[] {
  return groups.flatMap((group) => group.files.map((file, index) => ({ group, file, index })));
}

export function DuplicateRow({ group, file, index }: DuplicateRowProps) {
  const removeSources = useRemoveSources();
  const directoryPath = file.path.slice(0, -file.name.length - 1);
  const description = [index === 0 ? 'Added first' : 'Copy', directoryPath]
    .filter(Boolean)
    .join(' · ');
  return (
    <View style={index === group.files.length - 1 && styles.lastRow}>
      <CardSegment index={index} rowCount={group.files.length} inset={72}>
        {index === 0 && <GroupHeader group={group} />}
        <View style={[layout.row, styles.row]}>
          <FileThumbnail uri={file.uri} category={getFileCategory(file.name)} />
          <View style={layout.fill}>
            <FileName name={file.name} />
            <Text variant="caption" numberOfLines={1} ellipsizeMode="middle">
              {description}
            </Text>
          </View>
          <IconButton
            icon={CircleMinusIcon}
            label={`Remove duplicate ${file.path}`}
            onPress={() => removeSources([file], file.name)}
          />
        </View>
      </CardSegment>
    </View>
  );
}

function GroupHeader({ group }: { group: DuplicateGroup }) {
  const removeSources = useRemoveSources();
  const copies = group.files.slice(1);
  return (
    <View style={[layout.row, styles.header]}>
      <Text variant="caption" style={layout.fill}>
        {formatCount(group.files.length, 'identical file')} · {formatBytes(getWastedBytes(group))}{' '}
        wasted
      </Text>
      <Button
        label="Keep one"
        variant="plain"
        isCompact
        onPress={() => removeSources(copies, formatCount(copies.length, 'copy', 'copies'))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: CARD_PADDING, paddingTop: 2, marginBottom: -6 },
  row: { paddingLeft: CARD_PADDING, paddingRight: 4, paddingVertical: 9 },
  lastRow: { marginBottom: CARD_GAP },
});
