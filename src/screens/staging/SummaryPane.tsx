import { router, useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { View } from 'react-native';
import { sumBy } from 'remeda';

import { formatBytes, formatCount } from '@/common/format';
import type { StagedItem } from '@/staging/StagedItem';
import { Banner } from '@/ui/Banner';
import { CopyIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { ScrollContent } from '@/ui/screen/ScrollContent';
import { SectionHeader } from '@/ui/SectionHeader';

import { LargestItemsChart } from '../analyzer/LargestItemsChart';
import { useDuplicateSearch } from '../analyzer/useDuplicateSearch';
import { TotalCard } from './TotalCard';

/** The second pane of Staging on tablets. */
export function SummaryPane({ items }: { items: readonly StagedItem[] }) {
  const { search, groups, wastedBytes, cancelSearch } = useDuplicateSearch();
  const duplicateCount = sumBy(groups, ({ files }) => files.length - 1);
  const isFocused = useIsFocused();

  // Hashing beneath another screen would compete with the Analyzer or a build.
  useEffect(() => {
    if (!isFocused) cancelSearch();
    else if (search.value?.isPartial) search.reloadValue();
  }, [cancelSearch, isFocused, search]);

  return (
    <ScrollContent>
      <TotalCard items={items} />
      <SectionHeader title="Largest items" />
      <View style={layout.stack}>
        <LargestItemsChart items={items} />
        {duplicateCount > 0 && (
          <Banner
            tone="success"
            icon={CopyIcon}
            title={`${formatCount(duplicateCount, 'duplicate')} · you could trim ${formatBytes(wastedBytes)}`}
            onPress={() => router.navigate('/analyzer')}
          />
        )}
      </View>
    </ScrollContent>
  );
}
