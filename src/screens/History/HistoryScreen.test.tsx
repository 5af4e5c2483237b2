import { fireEvent, screen } from '@testing-library/react-native';
import { buildPlace, buildVisit } from '../../../test/builders';
import {
  enterText,
  pressButton,
  renderApp,
  runInApp,
} from '../../../test/renderApp';
import { storeAccount, storeVisits } from '../../../test/storedData';
import { createTestServices } from '../../../test/testServices';
import { DAY_MS } from '../../domain/time';

const visits = [
  buildVisit(
    buildPlace('A', { name: 'Café Müller', category: 'cafe' }),
    DAY_MS,
  ),
  buildVisit(
    buildPlace('B', { name: 'Saffron Yard', category: 'curry' }),
    4 * DAY_MS,
  ),
  buildVisit(buildPlace('C', { name: 'Noodle Dock' }), 30 * DAY_MS),
];

let services;

beforeEach(() => {
  services = createTestServices();
});

async function renderHistory() {
  await renderApp(services);
  await pressButton('History');
}

function getTexts(elements) {
  return elements.map(element => element.props.children);
}

function getListedNames() {
  return getTexts(screen.queryAllByText(/Müller|Saffron|Noodle/));
}

it('is locked for a free user', async () => {
  storeVisits(services, visits);

  await renderHistory();

  expect(screen.getByText('History is part of Premium')).toBeVisible();
  expect(getListedNames()).toEqual([]);
});

it('invites a first draw while it is empty', async () => {
  storeAccount(services);

  await renderHistory();

  expect(
    screen.getByText('No visits yet – draw your first lunch.'),
  ).toBeVisible();
});

describe('with visits', () => {
  beforeEach(async () => {
    storeAccount(services);
    storeVisits(services, visits);
    await renderHistory();
  });

  it('lists them newest first', () => {
    expect(getListedNames()).toEqual([
      'Café Müller',
      'Saffron Yard',
      'Noodle Dock',
    ]);
  });

  it('groups them by date', () => {
    expect(getTexts(screen.getAllByRole('heading'))).toEqual([
      'History',
      'This week',
      'Last week',
      'December 2026',
    ]);
  });

  it("shows a visit's day and category", () => {
    expect(screen.getByText('Yesterday · Café')).toBeOnTheScreen();
  });

  it('totals the distance walked', () => {
    expect(screen.getByText('2,100 m')).toBeVisible();
  });

  it.each([
    [' MULLER  cafe', ['Café Müller']],
    ['curry', ['Saffron Yard']],
    ['pizza', []],
  ])('searches for %j', async (query, expected) => {
    await enterText('Search your lunches', query);

    expect(getListedNames()).toEqual(expected);
  });

  it('restores a deleted visit on "Undo"', async () => {
    await pressButton('Delete Saffron Yard');

    await pressButton('Undo');

    expect(getListedNames()).toContain('Saffron Yard');
  });

  it("deletes a visit through the screen reader's action", async () => {
    const event = { nativeEvent: { actionName: 'delete' } };

    await runInApp(() =>
      fireEvent(screen.getByText('Saffron Yard'), 'accessibilityAction', event),
    );

    expect(getListedNames()).not.toContain('Saffron Yard');
  });

  it('opens Visit Detail with the date of the visit', async () => {
    await pressButton(/^Saffron Yard/);

    expect(screen.getByText('8 January 2027 · 700 m in 9 min')).toBeVisible();
  });

  it('returns without the visit after "Delete" in Visit Detail', async () => {
    await pressButton(/^Saffron Yard/);

    await pressButton('Delete');

    expect(getListedNames()).toEqual(['Café Müller', 'Noodle Dock']);
  });
});
