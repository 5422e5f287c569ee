import { router } from 'expo-router';
import { View } from 'react-native';
import { useSnapshot } from 'valtio';

import { useServices } from '@/services/ServicesContext';
import { PremiumBadge } from '@/ui/Badge';
import { Button } from '@/ui/Button';
import { Card, RowGroup } from '@/ui/Card';
import { LockIcon, PlusIcon, SlidersHorizontalIcon, TagIcon } from '@/ui/icons';
import { layout } from '@/ui/layout';
import { NavigationRow } from '@/ui/rows/NavigationRow';
import { Screen } from '@/ui/screen/Screen';
import { ScrollContent } from '@/ui/screen/ScrollContent';
import { TabHeader } from '@/ui/screen/TabHeader';
import { Message } from '@/ui/StateView';
import { useAction } from '@/ui/useAction';

import { useBuildPlan } from '../common/useBuildPlan';
import { PlanLockCard } from '../paywall/PlanLockCard';
import { usePaywall } from '../paywall/usePaywall';
import { RuleCard } from './RuleCard';

export function RulesScreen() {
  const { rules } = useSnapshot(useServices().ruleService.state);
  const { isLocked, requirePlan } = usePaywall();
  const { value: unfilteredPlan } = useBuildPlan({ skipHidden: true, rule: null });
  const [openPremiumRoute] = useAction(async (path: string) => {
    if (await requirePlan('rules')) router.navigate(path);
  });

  const hasRules = rules.length > 0;
  return (
    <Screen
      isTab
      header={<TabHeader title="Rules">{isLocked && <PremiumBadge />}</TabHeader>}
      footer={
        !(hasRules && isLocked) && (
          <Button
            label="New rule"
            icon={isLocked ? LockIcon : PlusIcon}
            onPress={() => openPremiumRoute('/rule/new')}
          />
        )
      }
    >
      <ScrollContent>
        <View style={layout.stack}>
          {hasRules ? (
            <PlanLockCard tool="rules" />
          ) : (
            <Card style={{ paddingVertical: 32 }}>
              <Message
                icon={SlidersHorizontalIcon}
                title="No rules yet"
                message="A rule picks files by type and size, names the ZIP, and can make one ZIP for each folder."
              />
            </Card>
          )}
          {rules.map((rule) => (
            <RuleCard
              key={rule.id}
              rule={rule}
              unfilteredPlan={unfilteredPlan}
              isLocked={isLocked}
              onPress={() => openPremiumRoute(`/rule/${rule.id}`)}
            />
          ))}
          <RowGroup>
            <NavigationRow
              icon={TagIcon}
              label="Name presets"
              isLocked={isLocked}
              onPress={() => openPremiumRoute('/presets')}
            />
          </RowGroup>
        </View>
      </ScrollContent>
    </Screen>
  );
}
