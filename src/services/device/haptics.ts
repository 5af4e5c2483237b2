import { triggerPattern, type HapticEvent } from 'react-native-haptic-feedback';
import type { HapticPattern, HapticsService } from '../types';

interface PulseSequence {
  durationsMs: number[];
  gapMs: number;
}

/**
 * The patterns differ in pulse count and timing, because many Android phones cannot vary the
 * intensity. No pulse or gap is under 100 ms, so that a rotating-mass motor can start and stop.
 */
const PATTERNS: Record<HapticPattern, PulseSequence> = {
  right: { durationsMs: [700], gapMs: 0 },
  left: { durationsMs: [150, 150], gapMs: 180 },
  attention: { durationsMs: [300, 300, 300], gapMs: 450 },
  success: { durationsMs: [100, 200, 400, 800], gapMs: 120 },
  wrongWay: { durationsMs: Array<number>(8).fill(100), gapMs: 100 },
};

function createEvents({ durationsMs, gapMs }: PulseSequence): HapticEvent[] {
  const events: HapticEvent[] = [];
  let startMs = 0;
  for (const durationMs of durationsMs) {
    events.push({
      type: 'continuous',
      time: startMs,
      duration: durationMs,
      intensity: 1,
    });
    startMs += durationMs + gapMs;
  }
  return events;
}

/** On Android the library is patched to vibrate as an alarm, which Battery Saver allows. */
export const haptics: HapticsService = {
  playPattern: pattern =>
    triggerPattern(createEvents(PATTERNS[pattern]), {
      // Guidance continues in silent mode, as on iOS. The app has its own haptics setting.
      ignoreAndroidSystemSettings: true,
    }),
};
