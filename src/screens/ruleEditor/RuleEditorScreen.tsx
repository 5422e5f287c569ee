import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useServices } from '@/services/ServicesContext';
import { LockIcon, SlidersHorizontalIcon } from '@/ui/icons';
import { showTab } from '@/ui/navigation';

import { MessageScreen } from '../common/MessageScreen';
import { useHasHadPlan } from '../paywall/useHasHadPlan';
import { usePlanLock } from '../paywall/usePlanLock';
import { RuleForm } from './RuleForm';

export function RuleEditorScreen() {
  const { ruleId } = useLocalSearchParams<{ ruleId: string }>();
  const { ruleService } = useServices();
  const planLock = usePlanLock('rules');
  const hasHadPlan = useHasHadPlan();
  // Read once, so that a deletion does not replace the form before it has closed.
  const [rule] = useState(() => ruleService.state.rules.find(({ id }) => id === ruleId));

  if (planLock && !hasHadPlan) return <MessageScreen icon={LockIcon} {...planLock} />;
  if (rule || ruleId === 'new') return <RuleForm rule={rule ?? null} />;
  return (
    <MessageScreen
      icon={SlidersHorizontalIcon}
      tone="neutral"
      title="Rule not found"
      message="It has been deleted."
      action={{ label: 'Go to Rules', onPress: () => showTab('/rules') }}
    />
  );
}
