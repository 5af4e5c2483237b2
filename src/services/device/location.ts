import { Platform } from 'react-native';
import Geolocation, {
  PositionError,
  type GeoError,
  type GeoOptions,
  type GeoPosition,
  type GeoWatchOptions,
} from 'react-native-geolocation-service';
import type { LocationFix } from '../../domain/geo/locationFix';
import type { LocationError, LocationService } from '../types';
import { NativeLocationSettings } from './specs/NativeLocationSettings';

// Where Google Location Accuracy is off, Android uses GPS alone instead of prompting or failing.
const NO_DIALOG_OPTIONS = {
  showLocationDialog: false,
  forceRequestLocation: true,
};

const REQUEST_OPTIONS: GeoOptions = {
  ...NO_DIALOG_OPTIONS,
  // iOS withholds a single fix while it tries to reach the accuracy, and a draw needs only 100 m.
  accuracy: { android: 'high', ios: 'hundredMeters' },
  maximumAge: 5_000,
  timeout: 8_000,
};

const WATCH_OPTIONS: GeoWatchOptions = {
  ...NO_DIALOG_OPTIONS,
  accuracy: { android: 'high', ios: 'best' },
  distanceFilter: 0,
  interval: 1_000,
  fastestInterval: 500,
};

/**
 * Returns the time of the position on the device's clock. Android's `timestamp` is GPS time,
 * which can differ from that clock by any amount, so the library is patched to add `ageMs`.
 */
function getTimestampMs({ timestamp, ageMs }: GeoPosition): number {
  return ageMs === undefined ? timestamp : Date.now() - ageMs;
}

/**
 * Returns null if the accuracy is unknown. iOS reports an unknown value
 * as a negative number, and Android as 0.
 */
function parsePosition(position: GeoPosition): LocationFix | null {
  const { latitude, longitude, accuracy, heading, speed } = position.coords;
  if (accuracy <= 0) {
    return null;
  }
  const hasCourse =
    heading !== null && (Platform.OS === 'ios' ? heading >= 0 : heading > 0);

  return {
    lat: latitude,
    lng: longitude,
    accuracyM: accuracy,
    timestampMs: getTimestampMs(position),
    courseDeg: hasCourse ? heading : null,
    speedMps: speed !== null && speed >= 0 ? speed : null,
  };
}

/** The library has no error code for disabled location services, so this reads the switch. */
async function classifyError({ code }: GeoError): Promise<LocationError> {
  if (!(await NativeLocationSettings.isLocationEnabled())) {
    return 'servicesOff';
  }
  return code === PositionError.PERMISSION_DENIED ? 'denied' : 'unavailable';
}

export const location: LocationService = {
  // Each request has a native provider of its own, so it leaves a running watcher unchanged.
  requestFix(onFix, onError) {
    Geolocation.getCurrentPosition(
      position => {
        const fix = parsePosition(position);
        if (fix) {
          onFix(fix);
        } else {
          onError('unavailable');
        }
      },
      error => void classifyError(error).then(onError),
      REQUEST_OPTIONS,
    );
  },

  watchFixes(onFix, onError) {
    let isWatching = true;
    const watchId = Geolocation.watchPosition(
      position => {
        const fix = parsePosition(position);
        if (fix) {
          onFix(fix);
        }
      },
      error => {
        void classifyError(error).then(locationError => {
          if (isWatching) {
            onError(locationError);
          }
        });
      },
      WATCH_OPTIONS,
    );

    return () => {
      // The library reuses watch IDs, so a second call would stop another watcher.
      if (isWatching) {
        isWatching = false;
        Geolocation.clearWatch(watchId);
      }
    };
  },
};
