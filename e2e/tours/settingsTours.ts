import { patchPlaces } from './patchResponse';
import type { Tour } from './types';

const tourSettings: Tour = async (preview, inspectState) => {
  const { about, filters, home, settings } = preview.text;
  await preview.launchToHome();
  await preview.getText(home.anyCuisine).click();
  await inspectState('filters-locked', filters.lockedTitle);
  await preview.goBack();

  await preview.openTab('History');
  await inspectState('history-locked-empty', preview.text.history.lockedTitle);
  await preview.openTab('Settings');
  await inspectState('settings', settings.haptics);
  await preview.getText(settings.aboutDetail).click();
  await inspectState('about', about.dataTitle);
  await preview.pressButton(about.licenses);
  await inspectState('licenses', about.licensesIntro);
  await preview.getText('@babel/runtime').click();
  await inspectState('license-text', 'MIT License');
};

const tourPremiumFeatures: Tour = async (preview, inspectState) => {
  const {
    categories,
    common,
    diets,
    filters,
    history,
    home,
    notices,
    place,
    verdicts,
  } = preview.text;
  const { phone } = preview;
  await preview.launchToHome();
  await preview.signIn();
  await preview.buySubscription();
  await preview.goBack();

  await preview.getText(home.anyCuisine).click();
  for (const name of [
    diets.vegetarian,
    categories.ramen,
    categories.curry,
    categories.chinese,
  ]) {
    await phone.getByRole('checkbox', { name }).click();
  }
  await inspectState('filters', filters.dietNote);
  await preview.getText(filters.cuisineModes.except).click();
  await inspectState('filters-except', filters.dietNote);
  await phone.getByRole('radio', { name: '4.0+' }).click();
  await phone.getByRole('radio', { name: '14' }).click();
  await inspectState('filters-scrolled', filters.excludeDays);
  await preview.goBack();
  await inspectState('home-premium', home.hint);

  await patchPlaces(preview.page, () => [], {
    'x-complete': 'true',
    'x-filtered-count': '3',
  });
  await preview.pressButton(home.decide);
  await inspectState(
    'draw-no-match-premium',
    preview.text.drawFailure.widenRadius,
  );

  await preview.page.unrouteAll();
  await preview.openTab('History');
  await inspectState('history-empty', history.emptyTitle);
  await preview.loadSampleVisits();
  await preview.openTab('History');
  await preview.getHistoryRows().nth(1).click();
  await phone.getByRole('checkbox', { name: verdicts.loved }).click();
  await inspectState('visit-detail', place.openInMaps);
  await preview.pressButton(common.back);
  await inspectState('history', history.lastWeek);

  await preview.getHistoryRows().first().click();
  await preview.pressButton(common.delete);
  await preview.swipeLeft(preview.getHistoryRows().nth(1));
  await inspectState('history-delete', notices.visitDeleted_one);

  await phone.getByLabel(history.search).fill('zzz');
  await inspectState('history-no-results', history.noResultsTitle);
};

export const settingsTours = {
  settings: tourSettings,
  'premium features': tourPremiumFeatures,
};
