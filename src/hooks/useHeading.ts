import { useCallback, useEffect, useRef, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { Coordinates } from '../domain/geo/coordinates';
import { selectCanReadLocation } from '../store/device/deviceSlice';
import { useServices } from './useServices';
import { useSpringAngle } from './useSpringAngle';
import { useAppSelector } from './useStore';

const COMPASS_TIMEOUT_MS = 2000;

type CompassStatus = 'starting' | 'active' | 'unavailable';

/** The direction that the user faces, clockwise from true north. */
export interface Heading {
  /** 0 while the heading is unknown, which puts north at the top. */
  animatedDeg: SharedValue<number>;
  /** Returns null while the heading is unknown. */
  getLatestDeg: () => number | null;
  isKnown: boolean;
  /** True until the compass has sent its first sample or timed out. */
  isStarting: boolean;
}

/**
 * Follows the compass, or `courseDeg` while the compass sends no samples. Only a
 * change between those sources renders. `position` determines the declination.
 */
export function useHeading(
  { lat, lng }: Coordinates,
  courseDeg: number | null,
): Heading {
  const { heading } = useServices();
  const canReadLocation = useAppSelector(selectCanReadLocation);
  const { angleDeg, rotateTo } = useSpringAngle(0);
  const [status, setStatus] = useState<CompassStatus>('starting');
  const compassDeg = useRef<number | null>(null);

  useEffect(() => {
    if (!canReadLocation) {
      return;
    }
    let timeout = setTimeout(handleUnavailable, COMPASS_TIMEOUT_MS);

    function handleUnavailable() {
      compassDeg.current = null;
      setStatus('unavailable');
    }

    function handleSample(sampleDeg: number) {
      clearTimeout(timeout);
      timeout = setTimeout(handleUnavailable, COMPASS_TIMEOUT_MS);
      if (compassDeg.current === null) {
        setStatus('active');
      }
      compassDeg.current = sampleDeg;
      rotateTo(sampleDeg);
    }

    const stopWatcher = heading.watchHeading(
      { lat, lng },
      handleSample,
      handleUnavailable,
    );
    return () => {
      clearTimeout(timeout);
      stopWatcher();
    };
  }, [canReadLocation, heading, lat, lng, rotateTo]);

  useEffect(() => {
    if (status === 'unavailable') {
      rotateTo(courseDeg ?? 0);
    }
  }, [courseDeg, rotateTo, status]);

  return {
    animatedDeg: angleDeg,
    getLatestDeg: useCallback(
      () => (status === 'unavailable' ? courseDeg : compassDeg.current),
      [courseDeg, status],
    ),
    isKnown:
      status === 'unavailable' ? courseDeg !== null : status === 'active',
    isStarting: status === 'starting',
  };
}
