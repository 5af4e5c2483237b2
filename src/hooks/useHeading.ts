import { useEffect, useRef, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';
import type { Coordinates } from '../domain/geo/coordinates';
import { getWalkingCourseDeg } from '../domain/geo/direction';
import type { LocationFix } from '../domain/geo/locationFix';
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
  /** For text: the heading as of the latest fix, or null if it is unknown. */
  atFixDeg: number | null;
  getLatestDeg: () => number | null;
  /** True until the compass has sent its first sample or timed out. */
  isStarting: boolean;
}

/**
 * Follows the compass, or the course of `fix` while the compass sends no samples.
 * A sample causes no render. `lat` and `lng` determine the magnetic declination.
 */
export function useHeading(
  { lat, lng }: Coordinates,
  fix: LocationFix,
): Heading {
  const { heading } = useServices();
  const canReadLocation = useAppSelector(selectCanReadLocation);
  const { angleDeg, rotateTo } = useSpringAngle(0);
  const [status, setStatus] = useState<CompassStatus>('starting');
  const compassDeg = useRef<number | null>(null);
  const [compassAtFixDeg, setCompassAtFixDeg] = useState<number | null>(null);
  const courseDeg = getWalkingCourseDeg(fix);
  const usesCourse = status === 'unavailable';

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
    setCompassAtFixDeg(compassDeg.current);
  }, [fix, status]);

  useEffect(() => {
    if (usesCourse) {
      rotateTo(courseDeg ?? 0);
    }
  }, [courseDeg, rotateTo, usesCourse]);

  return {
    animatedDeg: angleDeg,
    atFixDeg: usesCourse ? courseDeg : compassAtFixDeg,
    getLatestDeg: () => (usesCourse ? courseDeg : compassDeg.current),
    isStarting: status === 'starting',
  };
}
