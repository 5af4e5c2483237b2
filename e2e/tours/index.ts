import { expect } from '@playwright/test';
import { test } from '../support/fixtures';
import type { Preview } from '../support/preview';
import { accountTours } from './accountTours';
import { drawTours } from './drawTours';
import { lunchTours } from './lunchTours';
import { settingsTours } from './settingsTours';
import { walkTours } from './walkTours';

const tours = {
  ...accountTours,
  ...drawTours,
  ...lunchTours,
  ...settingsTours,
  ...walkTours,
};

/** Declares one test a tour, which calls `inspect` in each of the tour's states. */
export function testEveryState(
  titlePrefix: string,
  inspect: (preview: Preview, stateName: string) => Promise<void>,
): void {
  test.use({
    expectedError: /status of 50[23]|Invalid count value/,
  });

  for (const [tourName, runTour] of Object.entries(tours)) {
    test(`${titlePrefix} ${tourName}`, ({ preview }) =>
      runTour(preview, async (stateName, expectedText) => {
        const element = preview.getText(expectedText);
        await expect(element).toBeVisible();
        await expect.poll(() => element.evaluate(hasFadedIn)).toBe(true);
        await inspect(preview, stateName);
      }));
  }
}

/** Runs in the browser. */
function hasFadedIn(element: Element): boolean {
  let ancestor: Element | null = element;
  while (ancestor && getComputedStyle(ancestor).opacity === '1') {
    ancestor = ancestor.parentElement;
  }
  return ancestor === null;
}
