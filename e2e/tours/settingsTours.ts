import type { Tour } from './types';

const tourSettings: Tour = async (preview, inspectState) => {
  const { about, filters, home, settings } = preview.text;
  await preview.launchToHome();
  await preview.getText(home.anyCuisine).click();
  await inspectState('filters-locked', filters.lockedTitle);
  await preview.goBack();

  await preview.openTab('Settings');
  await inspectState('settings', settings.haptics);
  await preview.getText(settings.aboutDetail).click();
  await inspectState('about', about.dataTitle);
  await preview.pressButton(about.licenses);
  await inspectState('licenses', 'react-native');
};

const tourPremiumFeatures: Tour = async (preview, inspectState) => {
  const { categories, common, filters, history, home, notices, place } =
    preview.text;
  const { phone } = preview;
  await preview.launchToHome();
  await preview.signIn();
  await preview.buySubscription();
  await preview.goBack();

  await preview.getText(home.anyCuisine).click();
  for (const name of [categories.ramen, categories.curry, categories.chinese]) {
    await phone.getByRole('checkbox', { name }).click();
  }
  await inspectState('filters', filters.cuisineNote);
  await phone.getByRole('radio', { name: '4.0+' }).click();
  await phone.getByRole('radio', { name: '14' }).click();
  await inspectState('filters-scrolled', filters.excludeDays);
  await preview.goBack();
  await inspectState('home-premium', home.hint);

  await preview.page.route(
    '**/places?*',
    async route => {
      const response = await route.fetch();
      const headers = { ...response.headers(), 'x-filtered-count': '3' };
      await route.fulfill({ response, headers, json: [] });
    },
    { times: 1 },
  );
  await preview.pressButton(home.decide);
  await inspectState(
    'draw-no-match-premium',
    preview.text.drawFailure.widenRadius,
  );

  await preview.openTab('History');
  await inspectState('history-empty', history.emptyTitle);
  await preview.loadSampleVisits();
  await preview.openTab('History');
  await inspectState('history', history.lastWeek);

  await preview.getHistoryRows().first().click();
  await inspectState('visit-detail', place.openInMaps);
  await preview.pressButton(common.delete);
  await preview.swipeLeft(preview.getHistoryRows().nth(1));
  await inspectState('history-delete', notices.visitDeleted);

  await phone.getByLabel(history.search).fill('zzz');
  await inspectState('history-no-results', history.noResultsTitle);
};

export const settingsTours = {
  settings: tourSettings,
  'premium features': tourPremiumFeatures,
};
