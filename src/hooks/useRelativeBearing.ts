import { useEffect } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import type { Heading } from './useHeading';
import { useSpringAngle } from './useSpringAngle';

/** Returns the smoothed angle of `bearingDeg`, clockwise from the top of the screen. */
export function useRelativeBearing(
  bearingDeg: number,
  { animatedDeg: headingDeg }: Heading,
): DerivedValue<number> {
  const { angleDeg, rotateTo } = useSpringAngle(bearingDeg);

  useEffect(() => rotateTo(bearingDeg), [bearingDeg, rotateTo]);

  return useDerivedValue(() => angleDeg.get() - headingDeg.get());
}
