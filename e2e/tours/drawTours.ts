import type { Page } from '@playwright/test';
import type { WalkingRoute } from '../../src/domain/guidance/route';
import { MINUTE_MS } from '../../src/domain/time';
import { patchPlaces, patchResponse } from './patchResponse';
import type { Tour } from './types';

const tourLocationAccess: Tour = async (preview, inspectState) => {
  const { location, onboarding } = preview.text;
  await preview.launchApp();
  await inspectState('onboarding', onboarding.pickTitle);

  await preview.pressButton(location.allow);
  await preview.pressButton(/^Don.t Allow$/);
  await inspectState('location-denied', location.denied.title);

  for (const access of [
    'approximate',
    'servicesOff',
    'undetermined',
  ] as const) {
    await preview.setLocationAccess(access);
    await inspectState(`location-${access}`, location[access].title);
  }
};

/** The draw counts a longer jump as time in the background. */
async function advanceClock(page: Page, durationMs: number) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 1000) {
    await page.clock.fastForward(1000);
  }
}

const tourWeakSignal: Tour = async (preview, inspectState) => {
  const { common, drawFailure, drawStages, home } = preview.text;
  const { page } = preview;
  await page.clock.install();
  await preview.launchToHome({ hasPoorAccuracy: true });
  await preview.pressButton(home.decide);
  await inspectState('draw-running', drawStages.locating);
  await advanceClock(page, 10_000);
  await inspectState('draw-indoors', home.indoorsTitle);
  await advanceClock(page, 5 * MINUTE_MS);
  await inspectState('draw-no-fix', drawFailure.noFix.title);

  await page.route('**/places?*', () => {});
  await preview.pressButton(common.tryAgain);
  await advanceClock(page, 6000);
  await preview.setPanelSwitch('Poor accuracy', false);
  await inspectState('draw-slow-fix', drawFailure.slowFix.title);
};

const tourDrawFailures: Tour = async (preview, inspectState) => {
  const { common, drawFailure, home } = preview.text;
  await preview.launchToHome({ isOffline: true });
  await preview.pressButton(home.decide);
  await inspectState('draw-offline', drawFailure.offline.title);

  await preview.setPanelSwitch('Offline', false);
  await preview.page.route('**/places?*', route =>
    route.fulfill({ status: 502 }),
  );
  await preview.pressButton(home.decide);
  await inspectState('draw-service-error', drawFailure.service.title);

  await preview.page.route('**/places?*', route =>
    route.fulfill({ status: 503, json: { code: 'budget_exhausted' } }),
  );
  await preview.pressButton(common.tryAgain);
  await inspectState('draw-overloaded', drawFailure.overloaded.message);

  await preview.page.unrouteAll();
  await patchResponse<WalkingRoute>(preview.page, '/route', route => ({
    ...route,
    totalM: 5000,
  }));
  await preview.pressButton(common.tryAgain);
  await inspectState('draw-no-short-walk', drawFailure.noShortWalk.title);

  await patchResponse(preview.page, '/places', () => ({}));
  await preview.pressButton(common.tryAgain);
  await inspectState('draw-unexpected', drawFailure.unexpected.title);

  await patchPlaces(preview.page, () => [], { 'x-complete': 'true' });
  await preview.pressButton(common.tryAgain);
  await inspectState('draw-no-match', drawFailure.noMatch.closed);
};

export const drawTours = {
  'location access': tourLocationAccess,
  'a weak signal': tourWeakSignal,
  'draw failures': tourDrawFailures,
};
