import { trigger } from 'react-native-haptic-feedback';

import { haptics } from '@/device/haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

it.each([
  ['success', 'notificationSuccess'],
  ['error', 'notificationError'],
  ['selection', 'selection'],
])('plays %s as %s', (effect, expectedType) => {
  haptics.playEffect(effect);

  expect(trigger).toHaveBeenLastCalledWith(expectedType);
});
