import { v4 as createUuid } from 'uuid';
import type { Language } from '../../../src/domain/language';
import type { LocationAccess } from '../../../src/services/types';
import { createObservable, type Observable } from '../observable';
import type { Walk } from './walk';

const SETTINGS_KEY = 'simulator/settings';

export interface SimulatorSettings extends Walk {
  /** Whether the walk starts when a route arrives. */
  shouldAutoWalk: boolean;
  /** Multiple of the natural walking speed. */
  speedFactor: number;
  hasCompass: boolean;
  hasPoorAccuracy: boolean;
  isOffline: boolean;
  locationAccess: LocationAccess;
  fontScale: number;
  language: Language | 'browser';
  storeAccountId: string;
}

export const DEFAULT_SETTINGS: Omit<SimulatorSettings, 'storeAccountId'> = {
  // No place of the fake city is within the arrival radius of this point.
  position: { lat: 35.683, lng: 139.7633 },
  headingDeg: 0,
  path: [],
  nextPointIndex: 0,
  walkStatus: 'paused',
  startDelayS: 0,
  shouldAutoWalk: true,
  speedFactor: 25,
  hasCompass: true,
  hasPoorAccuracy: false,
  isOffline: false,
  locationAccess: 'undetermined',
  fontScale: 1,
  language: 'browser',
};

/** Merges the stored settings, which may be partial, over the defaults, and stores each change. */
export function createPersistentSettings(): Observable<SimulatorSettings> {
  const storedSettings = JSON.parse(
    localStorage.getItem(SETTINGS_KEY) ?? '{}',
  ) as Partial<SimulatorSettings>;
  const settings = createObservable({
    ...DEFAULT_SETTINGS,
    storeAccountId: createUuid(),
    ...storedSettings,
  });

  writeSettings(settings.getState());
  settings.subscribe(writeSettings);
  return settings;
}

function writeSettings(settings: SimulatorSettings) {
  localStorage.setItem(SETTINGS_KEY, JSON.stringify(settings));
}
