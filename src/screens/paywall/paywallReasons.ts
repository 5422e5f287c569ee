const PLAN_PITCH = 'Go unlimited and get:';

/** The Paywall's heading for each action that opens it. */
export const PAYWALL_REASONS = {
  export: { title: 'Ready to send', pitch: 'Pay once for this ZIP, or go unlimited and get:' },
  credits: {
    title: 'Credits and plans',
    pitch: 'Pay for one ZIP at a time, or go unlimited and get:',
  },
  plans: { title: 'Go unlimited', pitch: 'One plan, and you get:' },
  rules: { title: 'Zip by your rules', pitch: PLAN_PITCH },
  metadata: { title: 'Edit names and dates', pitch: PLAN_PITCH },
  shortcuts: { title: 'Zip from a shortcut', pitch: PLAN_PITCH },
  alerts: { title: "Know when it's ready", pitch: PLAN_PITCH },
  priority: { title: 'Skip the queue', pitch: PLAN_PITCH },
};

export type PaywallReason = keyof typeof PAYWALL_REASONS;

/** The route parameter can come from any link. */
export function parsePaywallReason(parameter: string | undefined): PaywallReason {
  return parameter && Object.hasOwn(PAYWALL_REASONS, parameter)
    ? (parameter as PaywallReason)
    : 'plans';
}
