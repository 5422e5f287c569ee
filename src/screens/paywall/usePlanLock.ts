import { useEntitlement } from './useEntitlement';
import { showPaywall } from './usePaywall';

export type LockedTool = 'rules' | 'shortcuts';

/** Explains why the user's saved rules or shortcuts are locked. Null while a plan is active. */
export function usePlanLock(tool: LockedTool) {
  const { planStatus } = useEntitlement();
  if (planStatus === 'active') return null;
  const onPress = () => showPaywall(tool);
  if (planStatus === 'verificationRequired') {
    return {
      title: 'Reconnect to confirm your plan',
      message: `Your ${tool} are kept. Go online once and they unlock again.`,
      action: { label: 'Confirm my plan', onPress },
    };
  }
  return {
    title: planStatus === 'expired' ? 'Your weekly plan has ended' : 'You have no unlimited plan',
    message: `Your ${tool} are kept. Go unlimited to use or edit them again.`,
    action: { label: 'See plans', onPress },
  };
}
