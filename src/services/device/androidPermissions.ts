import { Linking } from 'react-native';
import {
  checkMultiple,
  openSettings,
  requestMultiple,
  type PermissionStatus,
} from 'react-native-permissions';
import type { LocationAccess, PermissionService } from '../types';
import { NativeLocationSettings } from './specs/NativeLocationSettings';

const FINE = 'android.permission.ACCESS_FINE_LOCATION';
const COARSE = 'android.permission.ACCESS_COARSE_LOCATION';

type Statuses = Record<typeof FINE | typeof COARSE, PermissionStatus>;

export function createAndroidPermissions(): PermissionService {
  // A check cannot distinguish a refused permission from one that was never requested.
  let hasRequested = false;

  async function getAccess(statuses: Statuses): Promise<LocationAccess> {
    if (statuses[COARSE] !== 'granted') {
      return hasRequested ? 'denied' : 'undetermined';
    }
    if (!(await NativeLocationSettings.isLocationEnabled())) {
      return 'servicesOff';
    }
    return statuses[FINE] === 'granted' ? 'granted' : 'approximate';
  }

  return {
    async checkLocationAccess() {
      return getAccess(await checkMultiple([FINE, COARSE]));
    },

    async requestLocationAccess() {
      hasRequested = true;
      // Android 12 ignores a request for FINE that does not include COARSE.
      return getAccess(await requestMultiple([FINE, COARSE]));
    },

    openSettings(access) {
      if (access === 'servicesOff') {
        return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
      }
      // After "Ask every time" in the settings, only another request can grant access.
      hasRequested = false;
      return openSettings('application');
    },
  };
}
