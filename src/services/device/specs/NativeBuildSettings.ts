import type { TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type BuildSettings = {
  apiBaseUrl: string;
  termsUrl: string;
  privacyUrl: string;
  appVersion: string;
};

export interface Spec extends TurboModule {
  getBuildSettings(): BuildSettings;
}

export const NativeBuildSettings =
  TurboModuleRegistry.getEnforcing<Spec>('BuildSettings');
