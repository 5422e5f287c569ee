import { trigger } from 'react-native-haptic-feedback';

import type { Haptics } from '@/platform/Haptics';

const FEEDBACK_TYPES = {
  success: 'notificationSuccess',
  error: 'notificationError',
  selection: 'selection',
} as const;

export const haptics: Haptics = {
  playEffect: (effect) => trigger(FEEDBACK_TYPES[effect]),
};
