import { useMemo } from 'react';
import { View } from 'react-native';
import { sumBy } from 'remeda';

import { formatBytes } from '@/common/format';
import { AnimatedList } from '@/ui/AnimatedList';
import { Card } from '@/ui/Card';
import { ChartBarDecreasingIcon } from '@/ui/icons';
import { Screen } from '@/ui/screen/Screen';
import { StackHeader } from '@/ui/screen/StackHeader';
import { SectionHeader } from '@/ui/SectionHeader';
import { StateView } from '@/ui/StateView';
import { Text } from '@/ui/Text';

import { OPEN_STAGING_ACTION } from '../common/MessageScreen';
import { useStaging } from '../common/useStaging';
import { DuplicateRow, listDuplicateRows } from './DuplicateRow';
import { DuplicateSearchStatus } from './DuplicateSearchStatus';
import { LargestItemsChart } from './LargestItemsChart';
import { useDuplicateSearch } from './useDuplicateSearch';

export function AnalyzerScreen() {
  const { items } = useStaging();
  const duplicateSearch = useDuplicateSearch();
  const { groups, wastedBytes, search, isSearching } = duplicateSearch;
  const rows = useMemo(() => listDuplicateRows(groups), [groups]);
  const isWasteKnown = wastedBytes > 0 || search.value?.isPartial === false;
  const wasteText = isWasteKnown ? formatBytes(wastedBytes) : 'Unknown';

  const listHeader = (
    <>
      <View style={{ flexDirection: 'row', gap: 10 }}>
        <FigureCard
          label="Total size"
          value={formatBytes(sumBy(items, (item) => item.sizeBytes))}
        />
        <FigureCard
          label="You could trim"
          value={isSearching ? 'Checking…' : wasteText}
          isHighlighted={wastedBytes > 0}
        />
      </View>
      <SectionHeader title="Largest items" />
      <LargestItemsChart items={items} />
      <SectionHeader title="Duplicates" />
      <DuplicateSearchStatus {...duplicateSearch} />
    </>
  );
  return (
    <Screen header={<StackHeader title="Analyzer" />}>
      {items.length === 0 ? (
        <StateView
          icon={ChartBarDecreasingIcon}
          title="Nothing to analyze"
          message="Add some files to see the largest ones and any duplicates."
          action={OPEN_STAGING_ACTION}
        />
      ) : (
        <AnimatedList
          data={rows}
          keyExtractor={({ file }) => file.itemId + file.uri}
          ListHeaderComponent={listHeader}
          renderItem={({ item }) => <DuplicateRow {...item} />}
        />
      )}
    </Screen>
  );
}

function FigureCard({
  label,
  value,
  isHighlighted,
}: {
  label: string;
  value: string;
  isHighlighted?: boolean;
}) {
  const textColor = isHighlighted ? 'success' : undefined;
  return (
    <Card
      accessible
      aria-label={`${label} ${value}`}
      color={isHighlighted ? 'successBackground' : 'surface'}
      style={{ flex: 1, gap: 2 }}
    >
      <Text variant="caption" color={textColor}>
        {label}
      </Text>
      <Text variant="title" color={textColor} isTabular>
        {value}
      </Text>
    </Card>
  );
}
