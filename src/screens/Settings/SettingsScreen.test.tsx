import { fireEvent, screen } from '@testing-library/react-native';
import { buildPlace, buildVisit } from '../../../test/builders';
import {
  pressButton,
  pressControl,
  relaunchApp,
  renderApp,
  runInApp,
} from '../../../test/renderApp';
import { readStoredVisits, storeVisits } from '../../../test/storedData';
import { createTestServices } from '../../../test/testServices';

let services;

beforeEach(async () => {
  services = createTestServices();
  storeVisits(services, [buildVisit(buildPlace('A'))]);
  await renderApp(services);
  await pressButton('Settings');
});

it('applies the dark palette', async () => {
  await pressControl('radio', 'Dark');

  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: '#FFFFFF',
  });
});

it('passes the appearance to the system', async () => {
  await pressControl('radio', 'Dark');

  expect(services.appearance.setAppearance).toHaveBeenLastCalledWith('dark');
});

it('keeps the units after a restart', async () => {
  await pressControl('radio', 'Kilometres');

  await relaunchApp(services);

  expect(screen.getByText('Within 0.8 km')).toBeVisible();
});

it('turns haptic feedback off', async () => {
  await runInApp(() =>
    fireEvent(screen.getByRole('switch'), 'valueChange', false),
  );

  expect(screen.getByRole('switch')).not.toBeChecked();
});

it.each([
  ['clears visit data after confirmation', true, 0],
  ['keeps visit data without confirmation', false, 1],
])('%s', async (_title, isConfirmed, expectedCount) => {
  services.dialogs.confirmAction.mockResolvedValue(isConfirmed);

  await pressButton(/Clear visit data/);

  expect(readStoredVisits(services)).toHaveLength(expectedCount);
});

it('shares the error log with the version', async () => {
  services.reportError(new TypeError(), 'runDraw');

  await pressButton(/Report a problem/);

  expect(services.links.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/^Lunchward 1\.2\.3 .*\n.*runDraw: TypeError/),
  );
});
