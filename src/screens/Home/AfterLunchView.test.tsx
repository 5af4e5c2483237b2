import { screen } from '@testing-library/react-native';
import { buildPlace, buildVisit } from '../../../test/builders';
import {
  moveTo,
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
  renderReveal,
  returnToForeground,
} from '../../../test/renderApp';
import { ORIGIN } from '../../../test/routeBuilders';
import { readStoredVisits, storeVisits } from '../../../test/storedData';
import { createTestServices } from '../../../test/testServices';
import { DAY_MS } from '../../domain/time';

let services;

beforeEach(() => {
  services = createTestServices();
});

function skipDays(dayCount) {
  jest.setSystemTime(Date.now() + dayCount * DAY_MS);
  return returnToForeground(services);
}

describe('after a lunch', () => {
  beforeEach(async () => {
    await renderReveal(services);
    await pressButton('Done');
    await moveTo(services, ORIGIN);
  });

  it('lets a free user reopen it', async () => {
    await pressButton(/^Place A/);

    expect(screen.getByRole('heading', { name: 'Place A' })).toBeVisible();
  });

  it('keeps a verdict after a restart', async () => {
    await pressControl('checkbox', 'Loved it');

    await relaunchApp(services);

    expect(screen.getByRole('checkbox', { name: 'Loved it' })).toBeChecked();
  });

  it('withdraws a verdict on a second press', async () => {
    await pressControl('checkbox', 'Never again');

    await pressControl('checkbox', 'Never again');

    expect(
      screen.getByRole('checkbox', { name: 'Never again' }),
    ).not.toBeChecked();
  });

  it('does not draw a blocked place for a free user a month later', async () => {
    await pressControl('checkbox', 'Never again');
    await skipDays(30);

    await pressButton('Decide lunch');

    expect(screen.getByText('1 is open: you blocked 1.')).toBeVisible();
  });

  it('opens walking directions to the start', async () => {
    await pressButton(/^Walk back/);

    expect(services.links.openInMaps.mock.lastCall[0]).toEqual({
      apple: 'https://maps.apple.com/?daddr=35.68,139.76&dirflg=w',
      google:
        'https://www.google.com/maps/dir/?api=1&destination=35.68%2C139.76&travelmode=walking',
    });
  });

  it('removes the start from storage the next day', async () => {
    await skipDays(1);

    expect([...services.storage.values.values()].join()).not.toContain(
      ':35.68,',
    );
  });

  it('still offers the verdicts the next day', async () => {
    await skipDays(1);

    await pressButton(/Yesterday · How was it\?/);

    expect(screen.getByRole('checkbox', { name: 'Never again' })).toBeEnabled();
  });

  it('stops asking after the next draw', async () => {
    services.server.places = [buildPlace('B')];
    await pressButton('Decide lunch');
    await pressButton('Give up');

    await pressButton('Home');

    expect(screen.queryByText(/How was/)).toBeNull();
  });
});

it('offers the walk back after a rejection that finds no other place', async () => {
  await renderReveal(services);
  await pressButton("Can't eat here?");

  await pressButton('Not now');

  expect(screen.getByRole('button', { name: /^Walk back/ })).toBeVisible();
});

describe('the day after an arrival without "Done"', () => {
  beforeEach(async () => {
    await renderReveal(services);
    await skipDays(1);
  });

  it('shows Home', () => {
    expect(screen.getByRole('heading', { name: 'Hungry?' })).toBeVisible();
  });

  it('keeps the visit', () => {
    expect(readStoredVisits(services)).toHaveLength(1);
  });
});

it.each([
  ['tomorrow', -DAY_MS],
  ['yesterday', DAY_MS],
])('does not lead with a visit that is dated %s', async (_title, ageMs) => {
  storeVisits(services, [buildVisit(buildPlace('A'), ageMs)]);

  await renderApp(services);

  expect(screen.getByRole('heading', { name: 'Hungry?' })).toBeVisible();
});
