import type { Page } from '@playwright/test';
import type { Schemas } from '../../src/services/api/types';

/** Rewrites the server's JSON responses for `path`, to reach a state that its data does not produce. */
export async function patchResponse<Body>(
  page: Page,
  path: string,
  patchBody: (body: Body) => Body,
  headers: Record<string, string> = {},
): Promise<void> {
  await page.route(
    url => url.pathname === path,
    async route => {
      const response = await route.fetch();
      const json = patchBody((await response.json()) as Body);
      await route.fulfill({
        response,
        json,
        headers: { ...response.headers(), ...headers },
      });
    },
  );
}

export function patchPlaces(
  page: Page,
  patchBody: (places: Schemas['Place'][]) => Schemas['Place'][],
  headers?: Record<string, string>,
): Promise<void> {
  return patchResponse(page, '/places', patchBody, headers);
}
