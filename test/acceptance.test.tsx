import { screen } from '@testing-library/react-native';
import { DAY_MS } from '../src/domain/time';
import { buildPlace, buildVisit, DESTINATION } from './builders';
import {
  advanceAppTime,
  moveTo,
  pressButton,
  relaunchApp,
  renderApp,
  renderFreshApp,
  renderWalk,
} from './renderApp';
import { getPoint, ORIGIN } from './routeBuilders';
import {
  readStoredDraw,
  readStoredVisits,
  storeAccount,
  storeFilters,
  storeVisits,
} from './storedData';
import { createTestServices } from './testServices';

const [placeA, placeB, placeC] = ['A', 'B', 'C'].map(id => buildPlace(id));

let services;

beforeEach(() => {
  services = createTestServices();
});

function getRequestedRadiusM() {
  const [, filters] = services.api.searchPlaces.mock.lastCall;
  return filters.radiusM;
}

describe('first launch with location denied', () => {
  beforeEach(async () => {
    services.permissions.access = 'undetermined';
    services.permissions.promptResult = 'denied';
    await renderFreshApp(services);
    await pressButton('Allow location');
  });

  it('shows the blocked state with "Open Settings"', () => {
    expect(screen.getByText('Location is blocked')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeEnabled();
  });

  it('disables the draw button', () => {
    expect(screen.getByRole('button', { name: 'Decide lunch' })).toBeDisabled();
  });
});

describe('a successful draw', () => {
  beforeEach(async () => {
    services.server.places = ['A', 'B', 'C', 'D', 'E'].map(id =>
      buildPlace(id),
    );
    await renderWalk(services);
  });

  it('shows the arrow, the distance and the instruction', () => {
    expect(screen.getByLabelText("Lunch is at 2 o'clock")).toBeVisible();
    expect(screen.getByText('500')).toBeVisible();
    expect(screen.getByText(/turn right in 300 m/i)).toBeVisible();
  });

  it('renders no name, address or photo of the place', () => {
    const renderedStrings = screen.root
      .findAll(element => typeof element.type === 'string')
      .flatMap(element => [
        ...element.children,
        ...Object.values(element.props),
      ])
      .filter(value => typeof value === 'string');

    expect(renderedStrings).toContain('Give up');
    expect(renderedStrings.join('\n')).not.toMatch(/Place|Lantern|photo/);
  });
});

describe('exclusion of recent visits', () => {
  it('never draws a place that was visited 2 days ago', async () => {
    services.server.places = [placeA, placeB];
    storeVisits(services, [buildVisit(placeA, 2 * DAY_MS)]);
    await renderApp(services);
    await pressButton('Navigate');

    const drawnPlaceIds = [];
    for (let index = 0; index < 10; index += 1) {
      services.random.getFraction.mockReturnValue(index / 10);
      await pressButton('Start draw');
      drawnPlaceIds.push(readStoredDraw(services).placeId);
      await pressButton('Give up');
    }

    expect(drawnPlaceIds).toEqual(Array(10).fill('B'));
  });

  it('finds nothing if the only place was the last visit', async () => {
    storeVisits(services, [buildVisit(placeA)]);

    await renderWalk(services);

    expect(screen.getByText('No open places match within 800 m')).toBeVisible();
  });

  it('draws the only place once another visit follows it', async () => {
    storeVisits(services, [buildVisit(placeA)]);
    services.server.places = [placeC];
    await renderWalk(services);
    await moveTo(services, DESTINATION);
    await moveTo(services, ORIGIN);
    await pressButton('Done');
    services.server.places = [placeA];

    await pressButton('Decide lunch');

    expect(readStoredDraw(services)).toMatchObject({
      state: 'active',
      placeId: 'A',
    });
  });
});

describe('a fix 20 m from the destination with 10 m accuracy', () => {
  beforeEach(async () => {
    await renderWalk(services);
    await moveTo(services, { ...getPoint(300, 380), accuracyM: 10 });
  });

  it('reveals the name, hours and photos', () => {
    expect(screen.getByRole('heading', { name: 'Place A' })).toBeOnTheScreen();
    expect(screen.getByText('Today: 11:00–21:00')).toBeOnTheScreen();
    expect(screen.getByLabelText('Photo 1 of 2')).toBeOnTheScreen();
  });

  it('stores one visit', () => {
    expect(readStoredVisits(services)).toMatchObject([{ placeId: 'A' }]);
  });
});

it('recomputes the route once after 12 s at 60 m from it', async () => {
  const position = getPoint(100, 60);
  await renderWalk(services);

  await moveTo(services, position);
  await advanceAppTime(12_000);

  const { rerouteCount, route } = readStoredDraw(services);
  expect(rerouteCount).toBe(1);
  expect(route.polyline[0]).toEqual(position);
});

it('refuses a draw in airplane mode without storing it', async () => {
  services.network.setOffline(true);

  await renderWalk(services);

  expect(screen.getByText('Internet connection required')).toBeVisible();
  expect(readStoredDraw(services)).toBeNull();
});

describe('a free user', () => {
  it('finds Filters locked, with a way to Premium', async () => {
    await renderApp(services);
    await pressButton(/^Filters, locked/);
    expect(screen.getByText('Filters are part of Premium')).toBeVisible();

    await pressButton('Unlock with Premium');

    expect(screen.getByText('Your kind of surprise')).toBeVisible();
  });

  it('draws within 800 m whatever filters are saved', async () => {
    storeFilters(services, { radiusM: 400 });

    await renderWalk(services);

    expect(getRequestedRadiusM()).toBe(800);
  });
});

describe('a premium user', () => {
  beforeEach(() => storeAccount(services));

  it('draws within the chosen radius', async () => {
    storeFilters(services, { radiusM: 400 });

    await renderWalk(services);

    expect(getRequestedRadiusM()).toBe(400);
  });

  describe('who deletes one of 3 visits', () => {
    beforeEach(async () => {
      services.server.places = [placeA, placeB, placeC];
      storeVisits(services, [
        buildVisit(placeA, 3 * DAY_MS),
        buildVisit(placeB, 2 * DAY_MS),
        buildVisit(placeC, DAY_MS),
      ]);
      await renderApp(services);
      await pressButton('History');
      await pressButton('Delete Place B');
    });

    it('sees the other 2 in History', () => {
      const names = screen
        .getAllByText(/^Place/)
        .map(text => text.props.children);

      expect(names.sort()).toEqual(['Place A', 'Place C']);
    });

    it('can draw the deleted place', async () => {
      await pressButton('Home');
      await pressButton('Decide lunch');

      expect(readStoredDraw(services).placeId).toBe('B');
    });
  });
});

it('resumes the same draw on Navigate after a restart', async () => {
  await renderWalk(services);
  const draw = readStoredDraw(services);

  await relaunchApp(services);

  expect(screen.getByText(/turn right in 300 m/i)).toBeVisible();
  expect(readStoredDraw(services)).toEqual(draw);
});
