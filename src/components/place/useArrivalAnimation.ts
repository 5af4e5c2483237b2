import { useEffect } from 'react';
import {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const DURATION_MS = 1100;

/** On arrival the photo opens from a bubble and the sheet rises; with Reduce Motion both fade in. */
export function useArrivalAnimation(isArrival: boolean) {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(isArrival ? 0 : 1);

  useEffect(() => {
    progress.set(
      withTiming(1, {
        duration: DURATION_MS,
        easing: Easing.bezier(0.4, 0, 0.1, 1),
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [progress]);

  const galleryStyle = useAnimatedStyle(() => {
    const movement = isMotionReduced ? 1 : progress.get();
    return {
      opacity: Math.min(1, 4 * progress.get()),
      borderRadius: interpolate(movement, [0, 0.5, 1], [200, 160, 0]),
      transform: [{ scale: interpolate(movement, [0, 1], [0.2, 1]) }],
    };
  });

  const sheetStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { translateY: isMotionReduced ? 0 : 320 * (1 - progress.get()) },
    ],
  }));

  return { galleryStyle, sheetStyle };
}
