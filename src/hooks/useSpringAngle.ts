import { useCallback, useRef } from 'react';
import {
  useSharedValue,
  withSpring,
  type SharedValue,
} from 'react-native-reanimated';
import { getShortestRotationDeg } from '../domain/geo/direction';

const SPRING = { mass: 1, stiffness: 110, damping: 16 };

/** Sensor jitter below this would keep the spring running for no visible change. */
const MIN_ROTATION_DEG = 0.5;

/** An angle that springs to each target by the shortest rotation, without a React render. */
export function useSpringAngle(initialDeg: number): {
  angleDeg: SharedValue<number>;
  rotateTo: (targetDeg: number) => void;
} {
  const angleDeg = useSharedValue(initialDeg);
  // Not wrapped to 0–360, so that crossing north never spins the long way round.
  const unwrappedTargetDeg = useRef(initialDeg);

  const rotateTo = useCallback(
    (targetDeg: number) => {
      const rotationDeg = getShortestRotationDeg(
        unwrappedTargetDeg.current,
        targetDeg,
      );
      if (Math.abs(rotationDeg) >= MIN_ROTATION_DEG) {
        unwrappedTargetDeg.current += rotationDeg;
        angleDeg.set(withSpring(unwrappedTargetDeg.current, SPRING));
      }
    },
    [angleDeg],
  );

  return { angleDeg, rotateTo };
}
