import { magvar } from 'magvar';
import { Platform } from 'react-native';
import {
  orientation,
  setUpdateIntervalForType,
  type OrientationData,
} from 'react-native-sensors';
import { normalizeDegrees } from '../../domain/geo/geo';
import type { HeadingService } from '../types';

const SAMPLE_INTERVAL_MS = 50;

/**
 * Returns the rotation about the vertical axis, clockwise from magnetic north.
 * Unlike the library's `yaw`, it stays steady as the phone tilts upright.
 */
function getMagneticHeadingDeg({ qz, qw }: OrientationData): number {
  // With no rotation, the top of the phone points north on Android and west on iOS.
  const referenceHeadingDeg = Platform.OS === 'ios' ? -90 : 0;
  return referenceHeadingDeg - (2 * Math.atan2(qz, qw) * 180) / Math.PI;
}

export const heading: HeadingService = {
  watchHeading({ lat, lng }, onHeading, onUnavailable) {
    const declinationDeg = magvar(lat, lng);

    setUpdateIntervalForType('orientation', SAMPLE_INTERVAL_MS);
    const subscription = orientation.subscribe({
      next(sample) {
        const headingDeg = getMagneticHeadingDeg(sample) + declinationDeg;
        onHeading(normalizeDegrees(headingDeg));
      },
      error: () => onUnavailable(),
    });

    return () => subscription.unsubscribe();
  },
};
