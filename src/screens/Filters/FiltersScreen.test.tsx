import { fireEvent, screen } from '@testing-library/react-native';
import {
  pressButton,
  pressControl,
  renderApp,
  returnToForeground,
  runInApp,
} from '../../../test/renderApp';
import { buildEntitlement } from '../../../test/accountBuilders';
import { launchStoreWithWalk } from '../../../test/launchStore';
import { storeAccount } from '../../../test/storedData';
import { createTestServices } from '../../../test/testServices';
import { DEFAULT_FILTERS } from '../../domain/draw/filters';

let services;

beforeEach(async () => {
  services = createTestServices();
  storeAccount(services);
  await renderApp(services);
  await pressButton(/^Filters/);
});

/** Restarts first, so that only saved filters count. */
async function getFiltersOfNextDraw() {
  screen.unmount();
  await launchStoreWithWalk(services);
  return services.api.searchPlaces.mock.lastCall[1];
}

it("saves the slider's radius as a whole number", async () => {
  await runInApp(() =>
    fireEvent(screen.getByLabelText('Distance'), 'valueChange', 399.99997),
  );

  expect((await getFiltersOfNextDraw()).radiusM).toBe(400);
});

it.each([
  ['button', 'Longer distance', { radiusM: 900 }],
  ['checkbox', 'Halal', { diet: 'halal' }],
  ['checkbox', 'Sushi', { categories: ['sushi'] }],
  ['radio', 'Anything but these', { cuisineMode: 'except' }],
  ['radio', 'Price level 2 of 4', { maxPrice: 2 }],
  ['radio', '4.5+', { minRating: 4.5 }],
  ['radio', '14 days', { excludeDays: 14 }],
])('saves a press of the %s "%s"', async (role, name, expected) => {
  await pressControl(role, name);

  expect(await getFiltersOfNextDraw()).toEqual({
    ...DEFAULT_FILTERS,
    ...expected,
  });
});

it('deselects a cuisine on a second press', async () => {
  await pressControl('checkbox', 'Sushi');

  await pressControl('checkbox', 'Sushi');

  expect(screen.getByRole('checkbox', { name: 'Sushi' })).not.toBeChecked();
});

it('restores the defaults on "Reset"', async () => {
  await pressControl('radio', '4.5+');

  await pressButton('Reset');

  expect(await getFiltersOfNextDraw()).toEqual(DEFAULT_FILTERS);
});

it('keeps the filters through a lapse of premium', async () => {
  await pressControl('radio', '4.5+');

  for (const status of ['canceled', 'active']) {
    services.server.entitlement = buildEntitlement({ status });
    await returnToForeground(services);
  }

  expect(screen.getByRole('radio', { name: '4.5+' })).toBeChecked();
});

it.each([/no listed price are included/, /no rating are left out/])(
  'explains that places with %s',
  text => {
    expect(screen.getByText(text)).toBeVisible();
  },
);
