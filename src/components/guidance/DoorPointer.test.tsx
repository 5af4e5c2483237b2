import { screen } from '@testing-library/react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import {
  advanceAppTime,
  moveTo,
  relaunchApp,
  renderWalk,
  runInApp,
} from '../../../test/renderApp';
import { getPoint } from '../../../test/routeBuilders';
import { createTestServices } from '../../../test/testServices';
import { MINUTE_MS } from '../../domain/time';

let services;

beforeEach(async () => {
  services = createTestServices();
  await renderWalk(services);
  await moveTo(services, getPoint(300, 376));
});

it('counts down the distance to the door', async () => {
  await moveTo(services, getPoint(300, 385));

  expect(screen.getByText('15 m away')).toBeOnTheScreen();
});

it('points at the door', async () => {
  await runInApp(() => services.heading.setHeading(30), 3000);

  const { transform } = getAnimatedStyle(screen.getByTestId('door-arrow'));
  expect(parseFloat(transform[0].rotate)).toBeCloseTo(60, 0);
});

it('names the direction without a compass', async () => {
  await runInApp(() => services.heading.setHeading(null));

  expect(screen.getByText('24 m to the east')).toBeOnTheScreen();
});

it('does not return after the user has been at the door', async () => {
  await moveTo(services, getPoint(300, 395));

  await moveTo(services, getPoint(300, 376));

  expect(screen.queryByTestId('door-arrow')).toBeNull();
});

it('does not return with a relaunch after 3 minutes', async () => {
  await advanceAppTime(3 * MINUTE_MS);

  await relaunchApp(services);

  expect(screen.queryByTestId('door-arrow')).toBeNull();
});

it.each([
  ['at the door', () => moveTo(services, getPoint(300, 395))],
  ['after 3 minutes', () => advanceAppTime(3 * MINUTE_MS)],
  [
    'in the background',
    () => runInApp(() => services.appState.setForeground(false)),
  ],
])('stops both sensors %s', async (_title, endApproach) => {
  await endApproach();

  expect(services.location.getWatcherCount()).toBe(0);
  expect(services.heading.getWatcherCount()).toBe(0);
});
