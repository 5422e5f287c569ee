import { router, useLocalSearchParams } from 'expo-router';
import { useSnapshot } from 'valtio';

import { useServices } from '@/services/ServicesContext';
import { LockIcon, UnlinkIcon } from '@/ui/icons';
import { Screen } from '@/ui/screen/Screen';
import { StackHeader } from '@/ui/screen/StackHeader';

import { MessageScreen } from '../common/MessageScreen';
import { useStaging } from '../common/useStaging';
import { CreateScreen } from '../create/CreateScreen';
import { useHasHadPlan } from '../paywall/useHasHadPlan';
import { usePlanLock } from '../paywall/usePlanLock';
import { EmptyStaging } from '../staging/EmptyStaging';
import { useAddSources } from '../staging/useAddSources';

const OPEN_SHORTCUTS_ACTION = {
  label: 'See my shortcuts',
  onPress: () => router.replace('/shortcuts'),
};

/** The target of a shortcut's link: Create ZIP with the rule applied, once nothing is in the way. */
export function ShortcutLinkScreen() {
  const { shortcutId } = useLocalSearchParams<{ shortcutId: string }>();
  const { rules, shortcuts } = useSnapshot(useServices().ruleService.state);
  const { items, isRestoring } = useStaging();
  const planLock = usePlanLock('shortcuts');
  const hasHadPlan = useHasHadPlan();
  const addSources = useAddSources();
  const shortcut = shortcuts.find(({ id }) => id === shortcutId);
  const rule = rules.find(({ id }) => id === shortcut?.ruleId);

  if (!shortcut) {
    return (
      <MessageScreen
        icon={UnlinkIcon}
        tone="neutral"
        title="Shortcut not found"
        message="It was deleted, or its link was made on another device."
        action={OPEN_SHORTCUTS_ACTION}
      />
    );
  }
  if (!rule) {
    return (
      <MessageScreen
        icon={UnlinkIcon}
        tone="warning"
        title="This shortcut's rule was deleted"
        message={`Make a new shortcut to replace “${shortcut.label}”.`}
        action={OPEN_SHORTCUTS_ACTION}
      />
    );
  }
  if (planLock && !hasHadPlan) {
    return <MessageScreen headerTitle={shortcut.label} icon={LockIcon} {...planLock} />;
  }
  if (items.length === 0 && !isRestoring) {
    return (
      <Screen header={<StackHeader title={shortcut.label} />}>
        <EmptyStaging
          addSources={addSources}
          message={`Nothing is staged yet. Add some files, and “${rule.name}” is applied to them.`}
        />
      </Screen>
    );
  }
  return <CreateScreen key={rule.id} initialRuleId={rule.id} />;
}
