import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Reads the device-wide location switch, which react-native-permissions does not expose. */
  isLocationEnabled(): Promise<boolean>;
}

export const NativeLocationSettings =
  TurboModuleRegistry.getEnforcing<Spec>('LocationSettings');
