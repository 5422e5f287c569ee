import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';

import { formatCount } from '@/common/format';
import { useServices } from '@/services/ServicesContext';
import { getItemReference, type StagedItem } from '@/staging/StagedItem';
import { AnimatedList } from '@/ui/AnimatedList';
import { Button } from '@/ui/Button';
import { CardSegment } from '@/ui/Card';
import { ChartBarDecreasingIcon } from '@/ui/icons';
import { layout, useSizeClass } from '@/ui/layout';
import { Footer, Screen } from '@/ui/screen/Screen';
import { TabHeader } from '@/ui/screen/TabHeader';
import { SectionHeader } from '@/ui/SectionHeader';
import { LoadingView } from '@/ui/StateView';

import { useRemoveSources } from '../common/useRemoveSources';
import { useStaging } from '../common/useStaging';
import { BalanceChip } from '../paywall/BalanceChip';
import { AddButtons } from './AddButtons';
import { DropHighlight, DropHint } from './dropViews';
import { EmptyStaging } from './EmptyStaging';
import { StagedItemRow } from './StagedItemRow';
import { SummaryPane } from './SummaryPane';
import { TotalCard } from './TotalCard';
import { useAddSources, type AddSources } from './useAddSources';

export function StagingScreen() {
  const { DropTarget } = useServices();
  const { items, isRestoring } = useStaging();
  const { isWide } = useSizeClass();
  const addSources = useAddSources();
  const [isDragHovering, setIsDragHovering] = useState(false);
  const hasItems = items.length > 0;

  const sidePane = (
    <>
      <SummaryPane items={items} />
      <Footer>
        <NextStepButtons />
      </Footer>
    </>
  );
  return (
    <DropTarget onHoverChange={setIsDragHovering} onDrop={addSources.addDroppedFiles}>
      <Screen
        isTab
        header={
          <TabHeader title="Staging">
            <BalanceChip />
          </TabHeader>
        }
        footer={hasItems && !isWide && <NextStepButtons />}
        sidePane={hasItems && isWide && sidePane}
      >
        {isRestoring && <LoadingView label="Checking your files" />}
        {!isRestoring && !hasItems && (
          <EmptyStaging
            addSources={addSources}
            message="Add files, photos or a whole folder, or drop them here from another app."
          />
        )}
        {hasItems && <ItemList items={items} addSources={addSources} />}
        {isDragHovering && <DropHighlight />}
      </Screen>
    </DropTarget>
  );
}

function ItemList({ items, addSources }: { items: readonly StagedItem[]; addSources: AddSources }) {
  const { isWide } = useSizeClass();
  const removeSources = useRemoveSources();
  const clearItems = () =>
    removeSources(items.map(getItemReference), formatCount(items.length, 'item'));
  return (
    <AnimatedList
      data={items}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={
        <>
          <View style={layout.stack}>
            {!isWide && <TotalCard items={items} />}
            <AddButtons addSources={addSources} />
          </View>
          <SectionHeader title="Items">
            <Button label="Clear all" variant="plain" isCompact onPress={clearItems} />
          </SectionHeader>
        </>
      }
      ListFooterComponent={isWide ? <DropHint /> : undefined}
      renderItem={({ item, index }) => (
        <CardSegment index={index} rowCount={items.length} inset={70}>
          <StagedItemRow item={item} />
        </CardSegment>
      )}
    />
  );
}

function NextStepButtons() {
  const { isLargeText } = useSizeClass();
  return (
    <View style={{ flexDirection: isLargeText ? 'column' : 'row', gap: 10 }}>
      <Button
        label="Analyze"
        variant="tonal"
        icon={ChartBarDecreasingIcon}
        onPress={() => router.navigate('/analyzer')}
        style={{ paddingHorizontal: 20 }}
      />
      <Button
        label="Create ZIP"
        onPress={() => router.navigate('/create')}
        style={!isLargeText && layout.fill}
      />
    </View>
  );
}
