import { v4 as createUuid } from 'uuid';
import type { LocationAccess } from '../../../src/services/types';
import type { DevApi, SignInMail } from '../../devApi';
import { createFakeAppState } from '../../fakes/fakeAppState';
import { createFakeNetwork } from '../../fakes/fakeNetwork';
import { createObservable } from '../observable';
import { startSensors } from './sensors';
import { createPersistentSettings } from './settings';
import { createSystemUi } from './systemUi';
import { startWalkTimer } from './walkTimer';

const MAX_EVENT_COUNT = 100;

interface LoggedEvent {
  id: string;
  timestampMs: number;
  source: string;
  text: string;
}

export type Simulator = ReturnType<typeof createSimulator>;

/** Creates the simulated device that the app's services read and the panel controls. */
export function createSimulator(devApi: DevApi) {
  const settings = createPersistentSettings();
  const { location, heading } = startSensors(settings);
  const appState = createFakeAppState();
  const network = createFakeNetwork();
  const eventLog = createObservable<{ events: LoggedEvent[] }>({ events: [] });
  const inbox = createObservable<{ mail: SignInMail | null }>({ mail: null });

  network.setOffline(settings.getState().isOffline);

  function logEvent(source: string, text: string) {
    const event = { id: createUuid(), timestampMs: Date.now(), source, text };
    eventLog.setState({
      events: [event, ...eventLog.getState().events].slice(0, MAX_EVENT_COUNT),
    });
  }

  function logError(error: unknown) {
    logEvent('Error', error instanceof Error ? error.message : String(error));
  }

  /** Makes the app read its entitlement and its location access again. */
  function reenterForeground() {
    appState.setForeground(false);
    appState.setForeground(true);
  }

  return {
    appState,
    devApi,
    eventLog,
    guidance: startWalkTimer(settings, location.getWatcherCount),
    heading,
    inbox,
    location,
    network,
    settings,
    systemUi: createSystemUi(),
    logError,
    logEvent,
    reenterForeground,
    refreshInbox: (email?: string) => {
      devApi
        .getLatestMail(email)
        .then(mail => inbox.setState({ mail }), logError);
    },
    setLocationAccess: (locationAccess: LocationAccess) => {
      settings.setState({ locationAccess });
      reenterForeground();
    },
    setOffline: (isOffline: boolean) => {
      settings.setState({ isOffline });
      network.setOffline(isOffline);
    },
  };
}
