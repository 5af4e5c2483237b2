import { DEFAULT_SETTINGS } from '../../dev/preview/simulator/settings';
import { getDistanceM } from '../../src/domain/geo/geo';
import type { Schemas } from '../../src/services/api/types';
import type { WalkingRoute } from '../../src/domain/guidance/route';
import { patchResponse } from './patchResponse';
import type { Tour } from './types';

const START = DEFAULT_SETTINGS.position;

const tourWalk: Tour = async (preview, inspectState) => {
  const { location, navigate } = preview.text;
  await patchResponse<Schemas['Place'][]>(preview.page, '/places', places =>
    places.filter(place => getDistanceM(START, place) > 250),
  );
  await preview.launchToHome();
  await preview.openTab('Navigate');
  await inspectState('navigate-idle', navigate.idleTitle);

  await preview.pressButton(navigate.startDraw);
  await preview.pressPanelButton('Start walk');
  await preview.panel.getByText('Haptic').first().waitFor({ timeout: 60_000 });
  await preview.pressPanelButton('Pause walk');
  await inspectState('navigate', navigate.straightLine);

  await preview.setPanelSwitch('No compass', true);
  await preview.setPanelSwitch('Offline', true);
  await inspectState('navigate-offline-no-compass', navigate.offline);
  await preview.setPanelSwitch('No compass', false);
  await preview.setPanelSwitch('Offline', false);

  await preview.setLocationAccess('denied');
  await inspectState('navigate-paused', location.walkPaused);
  await preview.setLocationAccess('granted');

  await preview.setPanelSwitch('Poor accuracy', true);
  await inspectState('navigate-weak-signal', navigate.weakSignal);
  await preview.page.reload();
  await inspectState('navigate-locating', navigate.locatingTitle);
  await preview.setPanelSwitch('Poor accuracy', false);
};

const tourRouteEnd: Tour = async (preview, inspectState) => {
  const { home, navigate } = preview.text;
  const { page } = preview;
  await patchResponse<Schemas['Place'][]>(page, '/places', places =>
    places.map(place => ({
      ...place,
      lat: START.lat + 0.0004,
      lng: START.lng,
    })),
  );
  await patchResponse<WalkingRoute>(page, '/route', () => ({
    polyline: [START],
    steps: [],
    totalM: 0,
    durationS: 0,
  }));
  await preview.launchToHome();
  await preview.pressButton(home.decide);
  await inspectState('navigate-route-end', navigate.insideTitle);
};

export const walkTours = {
  'a walk': tourWalk,
  'a route end': tourRouteEnd,
};
