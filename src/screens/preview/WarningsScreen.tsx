import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';
import { View } from 'react-native';

import { getUserMessage } from '@/common/AppError';
import { getFileCategory } from '@/common/fileCategory';
import { AnimatedList } from '@/ui/AnimatedList';
import { CardSegment } from '@/ui/Card';
import { CircleCheckIcon, TriangleAlertIcon } from '@/ui/icons';
import { CategoryTile } from '@/ui/IconTile';
import { layout } from '@/ui/layout';
import { Screen } from '@/ui/screen/Screen';
import { StackHeader } from '@/ui/screen/StackHeader';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';

import { LoadingScreen, MessageScreen } from '../common/MessageScreen';
import { useWarningGroups, type WarningsQuery } from './useWarningGroups';
import { describeWarning } from './warningText';

const TITLE = 'Skipped and renamed';

export function WarningsScreen() {
  const groups = useWarningGroups(useLocalSearchParams<WarningsQuery>());
  const rows = useMemo(
    () =>
      (groups.value ?? []).flatMap((group) =>
        group.members.map((warning, index) => ({ group, warning, index })),
      ),
    [groups.value],
  );

  if (groups.status === 'loading')
    return <LoadingScreen headerTitle={TITLE} label="Loading the list" />;
  if (groups.status === 'failed') {
    return (
      <MessageScreen
        icon={TriangleAlertIcon}
        tone="danger"
        title="Couldn't load the list"
        message={getUserMessage(groups.error)}
        action={{ label: 'Try again', onPress: groups.reloadValue }}
      />
    );
  }
  if (rows.length === 0) {
    return (
      <MessageScreen
        icon={CircleCheckIcon}
        tone="success"
        title="Nothing to report"
        message="No file was skipped or renamed."
      />
    );
  }
  return (
    <Screen header={<StackHeader title={TITLE} />}>
      <AnimatedList
        data={rows}
        keyExtractor={({ group, index }) => `${group.reason}-${index}`}
        renderItem={({ item: { group, warning, index } }) => (
          <>
            {index === 0 && <SectionHeader title={group.summary} />}
            <CardSegment index={index} rowCount={group.members.length} inset={58}>
              <WarningRow {...describeWarning(warning)} />
            </CardSegment>
          </>
        )}
      />
    </Screen>
  );
}

function WarningRow({ name, description }: { name: string; description: string }) {
  return (
    <View accessible style={[layout.row, { paddingHorizontal: 14, paddingVertical: 9 }]}>
      <CategoryTile category={getFileCategory(name)} size={32} />
      <View style={layout.fill}>
        <Text variant="heading" weight={500}>
          {name}
        </Text>
        <Text variant="caption">{description}</Text>
      </View>
    </View>
  );
}
