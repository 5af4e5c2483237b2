import { NativeModules } from 'react-native';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => {
  jest.requireActual('react-native').NativeModules.RNHapticFeedback = {
    triggerPattern: jest.fn(),
  };
  return jest.requireActual('react-native-haptic-feedback');
});

it.each([
  ['right', 1],
  ['left', 2],
  ['success', 3],
] as const)(
  'distinguishes %s by a pulse count of %d',
  (pattern, pulseCount) => {
    haptics.playPattern(pattern);

    const [events] =
      NativeModules.RNHapticFeedback.triggerPattern.mock.lastCall;
    expect(events).toHaveLength(pulseCount);
  },
);
