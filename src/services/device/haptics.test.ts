import { NativeModules } from 'react-native';
import type { HapticEvent } from 'react-native-haptic-feedback';
import type { HapticPattern } from '../types';
import { haptics } from './haptics';

jest.mock('react-native-haptic-feedback', () => {
  jest.requireActual('react-native').NativeModules.RNHapticFeedback = {
    triggerPattern: jest.fn(),
  };
  return jest.requireActual('react-native-haptic-feedback');
});

const { triggerPattern } = NativeModules.RNHapticFeedback;
const PATTERNS: HapticPattern[] = [
  'left',
  'right',
  'wrongWay',
  'attention',
  'success',
];

function recordPulses(pattern: HapticPattern): Required<HapticEvent>[] {
  haptics.playPattern(pattern);
  return triggerPattern.mock.lastCall[0];
}

it('gives each pattern a different pulse count', () => {
  const pulseCounts = PATTERNS.map(pattern => recordPulses(pattern).length);

  expect(new Set(pulseCounts).size).toBe(PATTERNS.length);
});

it.each([
  ['right', 1],
  ['left', 2],
] as const)(
  'signals a %s turn with a pulse count of %d',
  (pattern, pulseCount) => {
    expect(recordPulses(pattern)).toHaveLength(pulseCount);
  },
);

it.each(PATTERNS)(
  'holds each pulse and gap of %s for at least 100 ms',
  pattern => {
    const edgesMs = recordPulses(pattern).flatMap(({ time, duration }) => [
      time,
      time + duration,
    ]);

    const intervalsMs = edgesMs
      .slice(1)
      .map((edgeMs, index) => edgeMs - edgesMs[index]);

    expect(Math.min(...intervalsMs)).toBeGreaterThanOrEqual(100);
  },
);

it("plays in Android's silent mode", () => {
  haptics.playPattern('left');

  const [, options] = triggerPattern.mock.lastCall;
  expect(options.ignoreAndroidSystemSettings).toBe(true);
});
