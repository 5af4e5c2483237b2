import type { Language } from '../../domain/language';
import type { AppConfig } from '../types';
import type { BuildSettings } from './specs/NativeBuildSettings';

/** An empty `termsUrl` or `privacyUrl` defaults to the API server's page in `language`. */
export function createConfig(
  { apiBaseUrl, appVersion, termsUrl, privacyUrl }: BuildSettings,
  language: Language,
): AppConfig {
  const getPageUrl = (path: string) =>
    `${apiBaseUrl.replace(/\/$/, '')}${path}?language=${language}`;

  return {
    appVersion,
    termsUrl: termsUrl || getPageUrl('/terms'),
    privacyUrl: privacyUrl || getPageUrl('/privacy'),
  };
}
