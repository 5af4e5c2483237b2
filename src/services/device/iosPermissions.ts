import {
  check,
  checkLocationAccuracy,
  openSettings,
  request,
  type PermissionStatus,
} from 'react-native-permissions';
import type { LocationAccess, PermissionService } from '../types';
import { NativeLocationSettings } from './specs/NativeLocationSettings';

const WHEN_IN_USE = 'ios.permission.LOCATION_WHEN_IN_USE';

async function getAccess(status: PermissionStatus): Promise<LocationAccess> {
  // While location services are off, iOS reports every app's permission as refused.
  if (!(await NativeLocationSettings.isLocationEnabled())) {
    return 'servicesOff';
  }
  if (status === 'granted') {
    const accuracy = await checkLocationAccuracy();
    return accuracy === 'full' ? 'granted' : 'approximate';
  }
  // The library's 'denied' means not yet requested; a refusal is 'blocked'.
  return status === 'denied' ? 'undetermined' : 'denied';
}

export const iosPermissions: PermissionService = {
  checkLocationAccess: () => check(WHEN_IN_USE).then(getAccess),
  requestLocationAccess: () => request(WHEN_IN_USE).then(getAccess),
  // iOS has no public URL for the Location Services switch.
  openSettings: () => openSettings('application'),
};
