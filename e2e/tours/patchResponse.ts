import type { Page } from '@playwright/test';

/** Rewrites the server's JSON responses for `path`, to reach a state that its data does not produce. */
export async function patchResponse<Body>(
  page: Page,
  path: string,
  patchBody: (body: Body) => Body,
): Promise<void> {
  await page.route(
    url => url.pathname === path,
    async route => {
      const response = await route.fetch();
      const json = patchBody((await response.json()) as Body);
      await route.fulfill({ response, json });
    },
  );
}
