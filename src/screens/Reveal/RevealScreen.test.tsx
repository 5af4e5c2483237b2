import { fireEvent, screen } from '@testing-library/react-native';
import { buildPhoto, buildPlace, DESTINATION } from '../../../test/builders';
import {
  advanceAppTime,
  moveTo,
  pressButton,
  pressControl,
  relaunchApp,
  renderReveal,
  renderWalk,
  runInApp,
} from '../../../test/renderApp';
import { getPoint } from '../../../test/routeBuilders';
import { createTestServices } from '../../../test/testServices';

let services;

beforeEach(() => {
  services = createTestServices();
});

function renderPlace(overrides) {
  services.server.places = [buildPlace('A', overrides)];
  return renderReveal(services);
}

function fireImageEvent(photoRef, eventName) {
  return runInApp(() =>
    fireEvent(screen.getByTestId(`${photoRef}@1200`), eventName),
  );
}

it.each([
  'Ramen',
  '4.2',
  '££',
  '14 Lantern Lane',
  /Google Maps and may be wrong/,
])('shows %s', async text => {
  await renderReveal(services);

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it('summarizes the walk', async () => {
  await renderWalk(services);
  await advanceAppTime(540_000);

  await moveTo(services, DESTINATION);

  expect(screen.getByText('You made it · 700 m in 9 min')).toBeOnTheScreen();
});

it('announces the arrival', async () => {
  await renderReveal(services);

  expect(services.screenReader.announceText).toHaveBeenLastCalledWith(
    'You have arrived.',
  );
});

it('omits the rating, price and photos that are missing', async () => {
  await renderPlace({
    rating: undefined,
    priceLevel: undefined,
    photos: [],
  });

  expect(screen.queryAllByLabelText(/Rated|Price level|Photo/)).toEqual([]);
});

it("says so if today's hours are unknown", async () => {
  await renderPlace({ hoursText: ['Mon: 11:00–21:00'] });

  expect(screen.getByText("Today's hours unavailable")).toBeOnTheScreen();
});

it('shows the hours of the week on a tap', async () => {
  await renderReveal(services);

  await pressButton('Today: 11:00–21:00');

  expect(screen.getByText('Mon')).toBeOnTheScreen();
});

it('shows the place on an offline arrival after a restart', async () => {
  await renderWalk(services);
  await runInApp(() => services.network.setOffline(true));
  await relaunchApp(services);

  await moveTo(services, DESTINATION);

  expect(screen.getByRole('heading', { name: 'Place A' })).toBeOnTheScreen();
});

it('resumes after a restart', async () => {
  await renderReveal(services);

  await relaunchApp(services);

  expect(screen.getByRole('button', { name: 'Done' })).toBeVisible();
});

it('does not resume after "Done"', async () => {
  await renderReveal(services);
  await pressButton('Done');

  await relaunchApp(services);

  expect(screen.getByRole('heading', { name: 'How was lunch?' })).toBeVisible();
});

it("closes on Android's back button", async () => {
  await renderReveal(services);

  await runInApp(() => services.backPresses.emit());

  expect(screen.getByRole('heading', { name: 'How was lunch?' })).toBeVisible();
});

it('starts another walk on "Draw again"', async () => {
  services.server.places.push(buildPlace('B', getPoint(100, 100)));
  await renderReveal(services);

  await pressButton("Can't eat here?");

  expect(screen.getByText(/turn right in 200 m/i)).toBeVisible();
});

it('keeps the visit if "Can\'t eat here?" is not confirmed', async () => {
  services.dialogs.confirmAction.mockResolvedValue(false);
  await renderReveal(services);

  await pressButton("Can't eat here?");

  expect(screen.getByRole('heading', { name: 'Place A' })).toBeOnTheScreen();
});

it('refuses the new draw of "Can\'t eat here?" while offline', async () => {
  await renderReveal(services);
  await runInApp(() => services.network.setOffline(true));

  await pressButton("Can't eat here?");

  expect(screen.getByText('Internet connection required')).toBeOnTheScreen();
});

it('shows the number of reviews', async () => {
  await renderPlace({ ratingCount: 1318 });

  expect(screen.getByText('4.2 (1,318)')).toBeOnTheScreen();
});

it("opens the place's website", async () => {
  await renderPlace({ websiteUrl: 'https://www.example.com/menu' });

  await pressControl('link', /example\.com$/);

  expect(services.links.openUrl).toHaveBeenCalledWith(
    'https://www.example.com/menu',
  );
});

it('shows no map in a build without a Maps key', async () => {
  services.PlaceMap = null;

  await renderReveal(services);

  expect(screen.queryByLabelText(/^Map with a pin/)).toBeNull();
});

describe("on Tuesday at 00:30, with Monday's hours running to 02:00", () => {
  beforeEach(async () => {
    jest.setSystemTime(Date.parse('2027-01-12T00:30+09:00'));
    await renderPlace({
      closesAt: '2027-01-12T02:00:00+09:00',
      hoursText: ['Monday: 18:00–02:00', 'Tuesday: Closed'],
      utcOffsetMinutes: 540,
    });
  });

  it('shows the closing time', () => {
    expect(screen.getByText('Open until 02:00')).toBeOnTheScreen();
  });

  it("shows Monday's hours", () => {
    expect(screen.getByText('Monday: 18:00–02:00')).toBeOnTheScreen();
  });
});

it('gives no closing time that is days away', async () => {
  await renderPlace({ closesAt: '2027-01-16T23:00:00Z' });

  expect(screen.queryByText(/Open until/)).toBeNull();
});

it('omits the summary of a walk without a step', async () => {
  services.location.setReading(DESTINATION);

  await renderWalk(services);

  expect(screen.getByText('You made it')).toBeOnTheScreen();
});

it("links to the providers of the place's data", async () => {
  const credit = { name: 'Sample provider', url: 'https://example.com/data' };
  await renderPlace({ attributions: [credit] });

  await pressControl('link', 'Data: Sample provider');

  expect(services.links.openUrl).toHaveBeenCalledWith(credit.url);
});

it.each(['Done', "Can't eat here?"])(
  'offers "%s" at 200 %% text',
  async name => {
    services.useFontScale = () => 2;

    await renderReveal(services);

    expect(screen.getByRole('button', { name })).toBeEnabled();
  },
);

it('hands the place to the maps app', async () => {
  await renderReveal(services);

  await pressButton('Open in maps');

  expect(services.links.openInMaps.mock.lastCall[0].google).toContain(
    'query_place_id=A',
  );
});

it('reports a maps app that cannot be opened', async () => {
  services.links.openInMaps.mockRejectedValue(new Error('No activity found'));
  await renderReveal(services);

  await pressButton('Open in maps');

  expect(
    screen.getByText("Couldn't open that on this phone."),
  ).toBeOnTheScreen();
});

it.each(["Fish & Chip's", '{{url}}', '$t(home.title)'])(
  'shares the name %s verbatim with a link',
  async name => {
    await renderPlace({ name });

    await pressButton('Share');

    expect(services.links.shareText).toHaveBeenCalledWith(
      expect.stringContaining(
        `to ${name} for lunch. https://www.google.com/maps/`,
      ),
    );
  },
);

describe('a photo', () => {
  it("links its credit to the author's page", async () => {
    const credit = { name: 'Sample author', url: 'https://example.com/author' };
    await renderPlace({ photos: [buildPhoto('only', { credits: [credit] })] });

    await pressControl('link', 'Photo: Sample author');

    expect(services.links.openUrl).toHaveBeenCalledWith(credit.url);
  });

  it('links to its source', async () => {
    const sourceUrl = 'https://example.com/photo';
    await renderPlace({ photos: [buildPhoto('only', { sourceUrl })] });

    await pressControl('link', 'View this photo on Google Maps');

    expect(services.links.openUrl).toHaveBeenCalledWith(sourceUrl);
  });

  it('shows a loading state until it has loaded', async () => {
    await renderPlace({ photos: [buildPhoto('only')] });
    expect(screen.getByText('Loading photo')).toBeOnTheScreen();

    await fireImageEvent('only', 'load');

    expect(screen.queryByText('Loading photo')).toBeNull();
  });

  it('loads from a new reference after the stored one has expired', async () => {
    await renderReveal(services);

    await fireImageEvent('A-photo-1', 'error');

    expect(screen.getByTestId('A-fresh-photo@1200')).toBeOnTheScreen();
  });

  it('shows a failed state if the new reference fails too', async () => {
    await renderReveal(services);
    await fireImageEvent('A-photo-1', 'error');

    await fireImageEvent('A-fresh-photo', 'error');

    expect(screen.getByText('Photo unavailable')).toBeOnTheScreen();
  });

  it('opens the full-screen viewer', async () => {
    await renderReveal(services);

    await pressButton('Photo 1 of 2');

    expect(screen.getByRole('button', { name: 'Next photo' })).toBeEnabled();
  });
});
