import { View } from 'react-native';
import { useSnapshot } from 'valtio';

import { getUserMessage } from '@/common/AppError';
import { formatCount } from '@/common/format';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { CircleAlertIcon, CircleCheckIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { CARD_GAP } from '@/ui/theme/metrics';

import type { useDuplicateSearch } from './useDuplicateSearch';

type DuplicateSearch = ReturnType<typeof useDuplicateSearch>;

/** Shows nothing once a complete search has found duplicates: their list is the result. */
export function DuplicateSearchStatus({
  search,
  isSearching,
  groups,
  progress,
  cancelSearch,
}: DuplicateSearch) {
  if (isSearching) return <SearchProgress progress={progress} cancelSearch={cancelSearch} />;

  const incompleteCause = getIncompleteCause(search);
  if (incompleteCause !== null) {
    return (
      <View style={{ marginBottom: CARD_GAP }}>
        <Banner
          tone="warning"
          icon={CircleAlertIcon}
          title="The duplicate list is partial"
          description={`${incompleteCause} Tap to check again.`}
          isAlert
          onPress={search.reloadValue}
        />
      </View>
    );
  }
  if (groups.length > 0) return null;
  return <Banner tone="success" icon={CircleCheckIcon} title="No duplicates" isAlert />;
}

function SearchProgress({
  progress,
  cancelSearch,
}: Pick<DuplicateSearch, 'progress' | 'cancelSearch'>) {
  const { percent } = useSnapshot(progress);
  return (
    <Card style={{ gap: 0, paddingTop: 4 }}>
      <View style={layout.splitRow}>
        <Text color="textSecondary" isTabular>
          Comparing files · {percent}%
        </Text>
        <Button label="Cancel" variant="plain" isCompact onPress={cancelSearch} />
      </View>
      <ProgressBar label="Comparing files" fraction={percent / 100} />
    </Card>
  );
}

function getIncompleteCause({ value: report, error }: DuplicateSearch['search']): string | null {
  if (!report) return getUserMessage(error);
  if (report.isPartial) return 'The check was cancelled.';
  if (report.unreadableCount === 0) return null;
  return `${formatCount(report.unreadableCount, 'file')} couldn't be read.`;
}
