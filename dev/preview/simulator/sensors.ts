import type { LocationError } from '../../../src/services/types';
import { createFakeHeading } from '../../fakes/fakeHeading';
import { createFakeLocation, type FakeReading } from '../../fakes/fakeLocation';
import type { Observable } from '../observable';
import type { SimulatorSettings } from './settings';
import { isMoving, WALKING_SPEED_MPS } from './walk';

const SAMPLE_INTERVAL_MS = 1000;
const GOOD_ACCURACY_M = 8;
const POOR_ACCURACY_M = 150;
const APPROXIMATE_ACCURACY_M = 3000;

function getAccuracyM(settings: SimulatorSettings): number {
  if (settings.locationAccess === 'approximate') {
    return APPROXIMATE_ACCURACY_M;
  }
  return settings.hasPoorAccuracy ? POOR_ACCURACY_M : GOOD_ACCURACY_M;
}

function getReading(settings: SimulatorSettings): FakeReading | LocationError {
  switch (settings.locationAccess) {
    case 'undetermined':
    case 'denied':
      return 'denied';
    case 'servicesOff':
      return 'servicesOff';
    default:
      return {
        ...settings.position,
        accuracyM: getAccuracyM(settings),
        courseDeg: isMoving(settings) ? settings.headingDeg : null,
        speedMps: isMoving(settings)
          ? WALKING_SPEED_MPS * settings.speedFactor
          : 0,
      };
  }
}

/** Creates location and heading services that report `settings` periodically and on each change. */
export function startSensors(settings: Observable<SimulatorSettings>) {
  const location = createFakeLocation(null);
  const heading = createFakeHeading();

  function emitSamples() {
    const state = settings.getState();
    location.setReading(getReading(state));
    heading.setHeading(state.hasCompass ? state.headingDeg : null);
  }

  emitSamples();
  settings.subscribe(emitSamples);
  setInterval(emitSamples, SAMPLE_INTERVAL_MS);
  return { location, heading };
}
