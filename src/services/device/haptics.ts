import { triggerPattern, type HapticEvent } from 'react-native-haptic-feedback';
import type { HapticPattern, HapticsService } from '../types';

function createPulse(
  startMs: number,
  durationMs: number,
  intensity = 1,
): HapticEvent {
  return { type: 'continuous', time: startMs, duration: durationMs, intensity };
}

/** The pulse counts differ because many Android phones cannot vary the intensity. */
const PATTERNS: Record<HapticPattern, HapticEvent[]> = {
  left: [createPulse(0, 120), createPulse(280, 120)],
  right: [createPulse(0, 500)],
  wrongWay: [0, 160, 320, 480, 640].map(startMs => createPulse(startMs, 80)),
  attention: [createPulse(0, 120)],
  success: [
    createPulse(0, 40, 0.4),
    createPulse(100, 40, 0.7),
    createPulse(200, 160),
  ],
};

export const haptics: HapticsService = {
  playPattern: pattern => triggerPattern(PATTERNS[pattern]),
};
