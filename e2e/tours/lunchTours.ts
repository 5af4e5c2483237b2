import { DEFAULT_SETTINGS } from '../../dev/preview/simulator/settings';
import { getDistanceM } from '../../src/domain/geo/geo';
import type { Schemas } from '../../src/services/api/types';
import type { WalkingRoute } from '../../src/domain/guidance/route';
import { patchResponse } from './patchResponse';
import type { Tour } from './types';

const START = DEFAULT_SETTINGS.position;
const LONG_NAME =
  'The Extraordinarily Long-Named Noodle House & Garden Terrace';

const tourLunch: Tour = async (preview, inspectState) => {
  const { common, home, reveal } = preview.text;
  await patchResponse<Schemas['Place'][]>(preview.page, '/places', places =>
    places.filter(
      place => place.photoRefs.length > 1 && getDistanceM(START, place) > 250,
    ),
  );
  await preview.launchToHome();
  await inspectState('home', home.hint);
  await preview.startWalk();
  await preview.openTab('Home');
  await inspectState('home-walking', home.hintWalking);

  await preview.jumpToArrival();
  await inspectState('reveal', reveal.summary);
  await preview.phone.getByRole('button').first().click();
  await inspectState('photo-viewer', /^Google Maps$/);
  await preview.pressButton(common.close);

  await preview.pressButton(reveal.done);
  await inspectState('home-todays-lunch', home.todaysLunch);
  await preview.openTab('History');
  await inspectState('history-locked', preview.text.history.lockedTitle);
};

const tourUnusualPlaces: Tour = async (preview, inspectState) => {
  const { home, navigate, photos, reveal, place } = preview.text;
  const { page } = preview;
  await patchResponse<Schemas['Place'][]>(page, '/places', () => [
    {
      placeId: 'indoors',
      name: LONG_NAME,
      lat: START.lat + 0.0004,
      lng: START.lng,
      category: 'ramen',
      photoRefs: [],
      hoursText: [],
      openNowAtDraw: true,
    },
  ]);
  await patchResponse<WalkingRoute>(page, '/route', () => ({
    polyline: [START],
    steps: [],
    totalM: 0,
    durationS: 0,
  }));
  await preview.launchToHome();
  await preview.pressButton(home.decide);
  await preview.pressButton(navigate.confirmArrival);
  await inspectState('reveal-missing-data', place.hoursUnavailable);

  await page.unrouteAll();
  await patchResponse<Schemas['Place'][]>(page, '/places', places =>
    places.filter(place => place.photoRefs.length * place.hoursText.length > 0),
  );
  await page.route('**/photo?*', route => route.fulfill({ status: 502 }));
  await preview.pressButton(reveal.done);
  await inspectState('home-long-name', LONG_NAME);
  await preview.startWalk();
  await preview.jumpToArrival();
  await preview.phone.getByRole('button', { expanded: false }).click();
  await inspectState('reveal-failed-photo-week', photos.unavailable);
};

const tourRenderError: Tour = async (preview, inspectState) => {
  await patchResponse<Schemas['Place'][]>(preview.page, '/places', places =>
    places.map(place => ({ ...place, priceLevel: -1 })),
  );
  await preview.launchToHome();
  await preview.startWalk();
  await preview.pressPanelButton('Jump to arrival');
  await inspectState('recovery', preview.text.recovery.message);
};

export const lunchTours = {
  'a lunch': tourLunch,
  'unusual places': tourUnusualPlaces,
  'a render error': tourRenderError,
};
