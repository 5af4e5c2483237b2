import { fireEvent, screen } from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import { DESTINATION } from '../../../test/builders';
import {
  moveTo,
  pressButton,
  renderWalk,
  runInApp,
} from '../../../test/renderApp';
import { getPoint } from '../../../test/routeBuilders';
import { storeSettings } from '../../../test/storedData';
import { createTestServices } from '../../../test/testServices';

let services;

beforeEach(async () => {
  services = createTestServices();
  storeSettings(services, { haptics: false });
  await renderWalk(services);
  await pressButton('Pocket mode');
});

function slideBy(translationX) {
  return runInApp(() =>
    fireGestureHandler(getByGestureTestId('unlock'), [{ translationX }]),
  );
}

it('has no control but the unlock slider', () => {
  expect(screen.getByRole('button')).toHaveAccessibleName('Unlock');
});

it("intercepts Android's back button", () => {
  expect(services.backPresses.getListenerCount()).toBe(1);
});

it('shows the current instruction', async () => {
  await moveTo(services, getPoint(240, 0));

  expect(screen.getByText('Turn right in 60 m')).toBeVisible();
});

it('plays haptics up to the arrival although the setting is off', async () => {
  await moveTo(services, getPoint(280, 0));
  await moveTo(services, DESTINATION);

  expect(services.haptics.playPattern.mock.calls).toEqual([
    ['right'],
    ['success'],
  ]);
});

it('stays locked after a short slide', async () => {
  await slideBy(100);

  expect(screen.getByText('Slide to unlock')).toBeVisible();
});

it('returns to Navigate after a full slide', async () => {
  await slideBy(220);

  expect(screen.getByRole('button', { name: 'Give up' })).toBeVisible();
});

it('returns to Navigate when a screen reader activates the slider', async () => {
  await runInApp(() =>
    fireEvent(screen.getByRole('button'), 'accessibilityAction', {
      nativeEvent: { actionName: 'activate' },
    }),
  );

  expect(screen.getByRole('button', { name: 'Give up' })).toBeVisible();
});

it('ends on arrival', async () => {
  await moveTo(services, DESTINATION);

  expect(screen.getByRole('heading', { name: 'Place A' })).toBeOnTheScreen();
});

it('ends when the permission is revoked', async () => {
  await moveTo(services, 'denied');

  expect(screen.getByText('Location is blocked')).toBeVisible();
});
