import { useEffect, useState } from 'react';
import type { Coordinates } from '../../domain/geo/coordinates';
import {
  isFixAccurate,
  isFixFresh,
  type LocationFix,
} from '../../domain/geo/locationFix';
import { isAtDoor } from '../../domain/guidance/arrival';
import { getElapsedMs, MINUTE_MS } from '../../domain/time';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectCanReadLocation } from '../../store/device/deviceSlice';
import { handleLocationError } from '../../store/device/locationThunks';

const APPROACH_TIMEOUT_MS = 3 * MINUTE_MS;

/** Returns the user's position between arrival and the door; null if unknown, and afterwards. */
export function useDoorApproach(
  { lat, lng }: Coordinates,
  arrivedAt: string,
): LocationFix | null {
  const { location } = useServices();
  const dispatch = useAppDispatch();
  const canReadLocation = useAppSelector(selectCanReadLocation);
  const [fix, setFix] = useState<LocationFix | null>(null);
  const [hasEnded, setHasEnded] = useState(false);

  useEffect(() => {
    const remainingMs =
      APPROACH_TIMEOUT_MS - getElapsedMs(arrivedAt, Date.now());
    if (hasEnded || !canReadLocation || remainingMs <= 0) {
      return;
    }

    function handleFix(nextFix: LocationFix) {
      if (!isFixAccurate(nextFix) || !isFixFresh(nextFix, Date.now())) {
        setFix(null);
      } else if (isAtDoor(nextFix, { lat, lng })) {
        setHasEnded(true);
      } else {
        setFix(nextFix);
      }
    }

    const timeout = setTimeout(() => setHasEnded(true), remainingMs);
    const stopWatcher = location.watchFixes(handleFix, error =>
      dispatch(handleLocationError(error)),
    );
    return () => {
      clearTimeout(timeout);
      stopWatcher();
      setFix(null);
    };
  }, [arrivedAt, canReadLocation, dispatch, hasEnded, lat, lng, location]);

  return fix;
}
