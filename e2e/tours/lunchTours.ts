import { DEFAULT_SETTINGS } from '../../dev/preview/simulator/settings';
import { DAY_MS } from '../../src/domain/time';
import { patchPlaces } from './patchResponse';
import type { Tour } from './types';

const START = DEFAULT_SETTINGS.position;
const LONG_NAME =
  'The Extraordinarily Long-Named Noodle House & Garden Terrace';

const tourLunch: Tour = async (preview, inspectState) => {
  const { blocked, common, history, home, notices, reveal, screens, verdicts } =
    preview.text;
  const { page, phone } = preview;
  await patchPlaces(page, places =>
    places
      .filter(place => place.photoRefs.length > 1 && place.priceRange)
      .map(place => ({ ...place, websiteUrl: 'https://lunch.example' })),
  );
  await preview.launchToHome();
  await inspectState('home', home.hint);
  await preview.startWalk();
  await preview.openTab('Home');
  await inspectState('home-walking', home.hintWalking);

  await preview.jumpToArrival();
  await inspectState('reveal', reveal.summary);
  await phone.getByRole('button').first().click();
  await inspectState('photo-viewer', /^Google Maps$/);
  await preview.pressButton(common.close);

  await preview.pressButton(reveal.done);
  await inspectState('home-after-lunch', home.titleLunch);
  await preview.openTab('History');
  await inspectState('history-locked', history.lockedTitle);

  await page.clock.setSystemTime(Date.now() + DAY_MS);
  await page.reload();
  await inspectState('home-next-day', home.earlierLunch);
  await preview.getText(home.earlierLunch).click();
  await phone.getByRole('checkbox', { name: verdicts.blocked }).click();
  await inspectState('visit-detail-blocked', verdicts.blockedNote);
  await preview.pressButton(common.back);

  await preview.openTab('Settings');
  await preview.getText(screens.BlockedPlaces).click();
  await inspectState('blocked-places', blocked.note);
  await preview.getText(blocked.unblock).click();
  await inspectState('blocked-places-empty', notices.placeUnblocked_one);
};

const tourUnusualPlaces: Tour = async (preview, inspectState) => {
  const { drawFailure, home, photos, reveal, place } = preview.text;
  const { page } = preview;
  await patchPlaces(page, () => [
    {
      placeId: 'next-door',
      name: LONG_NAME,
      lat: START.lat + 0.0002,
      lng: START.lng,
      category: 'ramen',
      photoRefs: [],
      hoursText: [],
      openNowAtDraw: true,
    },
  ]);
  await preview.launchToHome();
  await preview.pressButton(home.decide);
  await inspectState('reveal-missing-data', place.hoursUnavailable);
  await preview.pressButton(reveal.done);
  await inspectState('home-long-name', LONG_NAME);
  await preview.pressButton(home.decide);
  await inspectState('draw-go-again', drawFailure.goAgain);
  await preview.pressButton(drawFailure.dismiss);

  await page.unrouteAll();
  await patchPlaces(page, places =>
    places
      .filter(place => place.photoRefs.length > 1)
      .map(place => ({ ...place, lat: START.lat, lng: START.lng + 0.0003 })),
  );
  await page.route('**/photo?*', route => route.fulfill({ status: 502 }));
  await preview.pressButton(home.decide);
  await inspectState('reveal-failed-photo', photos.unavailable);
  await preview.phone.getByRole('button', { expanded: false }).click();
  await inspectState('reveal-week', reveal.summary);
};

const tourRenderError: Tour = async (preview, inspectState) => {
  await patchPlaces(preview.page, places =>
    places.map(place => ({ ...place, priceLevel: -1, priceRange: undefined })),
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
