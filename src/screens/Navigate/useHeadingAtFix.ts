import { useEffect, useState } from 'react';
import type { Heading } from '../../hooks/useHeading';
import type { Walk } from '../../store/guidance/guidanceSelectors';

/** Returns the heading for use in text. It is read once a fix, since a sample must not render. */
export function useHeadingAtFix(
  { getLatestDeg }: Heading,
  walk: Walk,
): number | null {
  const [headingDeg, setHeadingDeg] = useState<number | null>(null);

  useEffect(() => setHeadingDeg(getLatestDeg()), [getLatestDeg, walk]);

  return headingDeg;
}
