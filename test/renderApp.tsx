import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { setUpTests } from 'react-native-reanimated';
import type { FakeReading } from '../dev/fakes/fakeLocation';
import { App } from '../src/App';
import { RECORDS } from '../src/store/persistence/records';
import { DESTINATION } from './builders';
import { launchStoreWithWalk } from './launchStore';
import { storeSettings } from './storedData';
import type { TestServices } from './testServices';
import { advanceTime } from './timers';

setUpTests();

/** Runs `action`, then lets the app respond for `durationMs`. */
export async function runInApp(action: () => unknown, durationMs = 0) {
  await act(async () => {
    action();
    await advanceTime(durationMs);
  });
  await act(() => advanceTime());
}

export function advanceAppTime(durationMs: number) {
  return runInApp(() => {}, durationMs);
}

/** Renders the whole app as it was installed. `onRender` is called for each React commit. */
export async function renderFreshApp(services: TestServices) {
  const onRender = jest.fn();
  render(
    <Profiler id="app" onRender={onRender}>
      <App services={services} />
    </Profiler>,
  );
  await advanceAppTime(0);
  return { onRender };
}

/** Renders the whole app with onboarding completed. */
export function renderApp(services: TestServices) {
  if (!services.storage.values.has(RECORDS.settings.key)) {
    storeSettings(services);
  }
  return renderFreshApp(services);
}

export async function renderWalk(services: TestServices) {
  const app = await renderApp(services);
  await pressButton('Decide lunch');
  return app;
}

/** Walks without the screens, which is faster, and renders the app after the arrival. */
export async function renderReveal(services: TestServices) {
  const store = await launchStoreWithWalk(services);
  services.location.setReading(DESTINATION);
  await advanceTime();
  store.killProcess();
  await renderApp(services);
}

export async function relaunchApp(services: TestServices) {
  screen.unmount();
  await advanceTime();
  await renderFreshApp(services);
}

export function pressControl(role: string, name: string | RegExp) {
  const control = screen.getByRole(role, { name });
  return runInApp(() => fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function enterText(label: string, text: string) {
  const input = screen.getByLabelText(label);
  return runInApp(() => fireEvent.changeText(input, text));
}

export function moveTo({ location }: TestServices, reading: FakeReading) {
  return runInApp(() => location.setReading(reading));
}

export async function returnToForeground({ appState }: TestServices) {
  await runInApp(() => appState.setForeground(false));
  await runInApp(() => appState.setForeground(true));
}
