import type { Route } from '@playwright/test';
import { DEFAULT_SETTINGS } from '../../dev/preview/simulator/settings';
import type { Coordinates } from '../../src/domain/geo/coordinates';
import type { WalkingRoute } from '../../src/domain/guidance/route';
import { buildRoute, getPoint } from '../../test/routeBuilders';
import type { Preview } from '../support/preview';
import { patchPlaces, patchResponse } from './patchResponse';
import type { Tour } from './types';

const START = DEFAULT_SETTINGS.position;
const ROUTE_END = getPoint(-160, -100, START);
const REROUTE_DELAY_MS = 10_000;

/** South for 70 m, west for 100 m with stairs, then south for 90 m. */
function buildTourRoute(): WalkingRoute {
  const route = buildRoute([
    START,
    getPoint(-70, 0, START),
    getPoint(-70, -100, START),
    ROUTE_END,
  ]);
  route.steps[0]!.instruction = 'Head south on Library Way';
  route.steps[1]!.instruction =
    'Turn right onto Tram Crescent\nTake the stairs';
  return route;
}

async function launchWithPlaceAt(preview: Preview, position: Coordinates) {
  await patchPlaces(preview.page, places =>
    places.map(place => ({ ...place, ...position })),
  );
  await patchResponse(preview.page, '/route', buildTourRoute);
  await preview.launchToHome();
}

async function skipAhead(preview: Preview, distanceM: number) {
  for (let skippedM = 0; skippedM < distanceM; skippedM += 50) {
    await preview.pressPanelButton('Skip 50 m');
  }
}

async function slideToUnlock(preview: Preview) {
  const slider = preview.getButton(preview.text.pocket.unlock);
  await slider.hover({ position: { x: 30, y: 30 } });
  const { x, y, width } = (await slider.boundingBox())!;
  await preview.page.mouse.down();
  await preview.page.mouse.move(x + width, y + 30, { steps: 10 });
  await preview.page.mouse.up();
}

const tourWalk: Tour = async (preview, inspectState) => {
  const { instructions, navigate, pocket, stairs } = preview.text;
  await launchWithPlaceAt(preview, ROUTE_END);
  await preview.openTab('Navigate');
  await inspectState('navigate-idle', navigate.idleTitle);

  await preview.pressButton(navigate.startDraw);
  await inspectState('navigate-depart', navigate.lockHint);

  await skipAhead(preview, 50);
  await inspectState('navigate', stairs.after);

  await preview.pressButton(pocket.start);
  await inspectState('pocket', pocket.slideToUnlock);
  await slideToUnlock(preview);

  await skipAhead(preview, 150);
  await inspectState('navigate-last-stretch', instructions.approach);
};

const tourRouteEnd: Tour = async (preview, inspectState) => {
  await launchWithPlaceAt(preview, getPoint(0, -45, ROUTE_END));
  await preview.startWalk();

  await skipAhead(preview, 250);
  await inspectState('navigate-route-end', preview.text.instructions.route_end);
};

const tourWrongTurns: Tour = async (preview, inspectState) => {
  const { instructions, navigate, reroute } = preview.text;
  const { page } = preview;
  await page.clock.install();
  await launchWithPlaceAt(preview, ROUTE_END);
  await preview.startWalk();

  await skipAhead(preview, 100);
  await preview.pressPanelButton('Walk back');
  await preview.panel.getByText('Start walk').waitFor();
  await inspectState('navigate-turn-around', instructions.turn_around);

  const pendingRequests: Route[] = [];
  await page.route('**/route?*', route => pendingRequests.push(route));
  await preview.pressPanelButton('Go off route');
  await page.clock.fastForward(REROUTE_DELAY_MS);
  await inspectState('navigate-rerouting', reroute.pending);
  await Promise.all(
    pendingRequests.map(route => route.fulfill({ status: 502 })),
  );
  await inspectState('navigate-off-route', reroute.failed);

  await preview.setPanelSwitch('No compass', true);
  await preview.setPanelSwitch('Offline', true);
  await inspectState('navigate-offline-no-compass', navigate.offline);
};

const tourLostLocation: Tour = async (preview, inspectState) => {
  const { instructions, location, navigate } = preview.text;
  await launchWithPlaceAt(preview, ROUTE_END);
  await preview.startWalk();

  await preview.setLocationAccess('denied');
  await inspectState('navigate-paused', location.walkPaused);
  await preview.setLocationAccess('granted');

  await preview.setPanelSwitch('Poor accuracy', true);
  await inspectState('navigate-weak-signal', navigate.weakSignal);
  await preview.page.reload();
  await inspectState('navigate-locating', instructions.locate);
};

export const walkTours = {
  'a walk': tourWalk,
  'a walk past the route end': tourRouteEnd,
  'a walk with wrong turns': tourWrongTurns,
  'a walk without location': tourLostLocation,
};
