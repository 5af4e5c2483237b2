import { useEffect, useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectCanReadLocation } from '../../store/device/deviceSlice';
import type { Walk } from '../../store/guidance/guidanceSelectors';

/**
 * Calls `onHeading` with the direction that the user faces: from the compass, or
 * without one from the GPS course. Returns false while neither is available.
 */
export function useHeading(
  { destination, courseDeg }: Walk,
  onHeading: (headingDeg: number) => void,
): boolean {
  const { heading } = useServices();
  const isGuiding = useAppSelector(selectCanReadLocation);
  const [hasCompass, setHasCompass] = useState(true);

  useEffect(() => {
    if (isGuiding) {
      return heading.watchHeading(destination, onHeading, () =>
        setHasCompass(false),
      );
    }
  }, [destination, heading, isGuiding, onHeading]);

  useEffect(() => {
    if (!hasCompass) {
      // Without any heading, the dial shows north at the top.
      onHeading(courseDeg ?? 0);
    }
  }, [courseDeg, hasCompass, onHeading]);

  return hasCompass || courseDeg !== null;
}
