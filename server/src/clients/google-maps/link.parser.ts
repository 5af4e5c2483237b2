import type { Credit } from '../../schemas/photos.schemas.js';

/** Returns `uri` if it is an http or https URL. The app opens it, so no other scheme is safe. */
export function parseWebUrl(uri = ''): string | undefined {
  return /^https?:\/\//.test(uri) && URL.canParse(uri) ? uri : undefined;
}

/** Upgrades http and protocol-relative URIs, which older photo authors have. */
export function parseHttpsUrl(uri?: string): string | undefined {
  return parseWebUrl(uri?.replace(/^(http:)?\/\//, 'https://'));
}

export function parseCredit(name?: string, uri?: string): Credit | undefined {
  return name ? { name, url: parseHttpsUrl(uri) } : undefined;
}
