import { screen } from '@testing-library/react-native';
import { buildPlace } from '../../../test/builders';
import { pressButton, relaunchApp, renderApp } from '../../../test/renderApp';
import { readStoredDraw, storeRecord } from '../../../test/storedData';
import { createTestServices } from '../../../test/testServices';
import { createPlaceVerdict } from '../../domain/visits/verdict';
import { RECORDS } from '../../store/persistence/records';

let services;

beforeEach(async () => {
  services = createTestServices();
  storeRecord(services, RECORDS.verdicts, [
    createPlaceVerdict(buildPlace('A'), 'blocked'),
    createPlaceVerdict(buildPlace('B'), 'loved'),
  ]);
  await renderApp(services);
  await pressButton('Settings');
  await pressButton(/^Blocked places/);
});

it('lists only the blocked places', () => {
  expect(screen.getByText(/^Place [AB]$/)).toHaveTextContent('Place A');
});

it('returns an unblocked place to the draw', async () => {
  await pressButton('Unblock Place A');
  await relaunchApp(services);

  await pressButton('Decide lunch');

  expect(readStoredDraw(services).placeId).toBe('A');
});

it('blocks the place again on "Undo"', async () => {
  await pressButton('Unblock Place A');

  await pressButton('Undo');

  expect(screen.getByText('Place A')).toBeOnTheScreen();
});
