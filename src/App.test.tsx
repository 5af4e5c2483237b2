import { screen } from '@testing-library/react-native';
import {
  pressButton,
  renderApp,
  renderReveal,
  renderWalk,
} from '../test/renderApp';
import { buildPlace, buildVisit } from '../test/builders';
import { storeVisits } from '../test/storedData';
import { createTestServices } from '../test/testServices';

let services;

beforeEach(() => {
  services = createTestServices();
});

it('tells the user when it could not save', async () => {
  services.storage.setItem.mockRejectedValue(new Error('Disk is full'));

  await renderWalk(services);

  expect(screen.getByText(/Couldn't save on this phone/)).toBeOnTheScreen();
});

it('launches although the permission check rejects', async () => {
  services.permissions.checkLocationAccess = () =>
    Promise.reject(new Error('No activity'));

  await renderApp(services);

  expect(screen.getByRole('button', { name: 'Allow location' })).toBeVisible();
});

it('can end a stored walk that fails to render', async () => {
  jest.mocked(console.error).mockImplementation(() => {});
  services.heading.watchHeading = () => {
    throw new Error('Sensor failed');
  };
  await renderWalk(services);

  await pressButton('End the walk');

  expect(screen.getByRole('button', { name: 'Decide lunch' })).toBeEnabled();
});

describe('after a render error', () => {
  beforeEach(async () => {
    // React logs the error that the boundary catches.
    jest.mocked(console.error).mockImplementation(() => {});
    services.PlaceMap = jest.fn(() => {
      throw new Error('Render failed');
    });
    await renderReveal(services);
  });

  it('shows the recovery screen', () => {
    expect(
      screen.getByRole('heading', { name: 'Something went wrong' }),
    ).toBeVisible();
  });

  it('logs the error', async () => {
    expect(await services.readErrorLog()).toContain('render: Error');
  });

  it('leaves the failing screen on "Close the last lunch"', async () => {
    await pressButton('Close the last lunch');

    expect(screen.getByRole('heading', { name: 'Hungry?' })).toBeVisible();
  });

  it('returns to the same screen on "Try again"', async () => {
    services.PlaceMap.mockReturnValue(null);

    await pressButton('Try again');

    expect(screen.getByRole('heading', { name: 'Place A' })).toBeOnTheScreen();
  });
});

describe('on a Japanese device', () => {
  beforeEach(() => {
    services.locale = {
      language: 'ja',
      languageTag: 'ja-JP',
      uses24HourClock: true,
    };
  });

  it('formats the date in Japanese', async () => {
    await renderApp(services);

    expect(screen.getByText('1月12日火曜日')).toBeVisible();
  });

  it('has text for a count of 1', async () => {
    storeVisits(services, [buildVisit(buildPlace('A'))]);
    await renderApp(services);

    await pressButton('ランチを決める');

    expect(screen.getByText('営業中は1軒：1軒は前回のお店。')).toBeVisible();
  });

  it('guides in Japanese', async () => {
    await renderApp(services);

    await pressButton('ランチを決める');

    expect(screen.getByText(/300 m先.*右折/)).toBeVisible();
  });
});
