import { NativeBuildSettings } from './specs/NativeBuildSettings';

/** Values from the Gradle properties or the xcconfig file; see docs/release.md. */
export const buildSettings = NativeBuildSettings.getBuildSettings();
