import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type BuildSettings = {
  apiBaseUrl: string;
  /** Empty if not set. */
  termsUrl: string;
  /** Empty if not set. */
  privacyUrl: string;
  appVersion: string;
  hasMapsApiKey: boolean;
};

export interface Spec extends TurboModule {
  getBuildSettings(): BuildSettings;
}

export const NativeBuildSettings =
  TurboModuleRegistry.getEnforcing<Spec>('BuildSettings');
