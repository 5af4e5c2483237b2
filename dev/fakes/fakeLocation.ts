import type { Coordinates } from '../../src/domain/geo/coordinates';
import type { LocationFix } from '../../src/domain/geo/locationFix';
import type { LocationError, LocationService } from '../../src/services/types';
import { createEmitter } from './emitter';

export type FakeReading = Coordinates & Partial<LocationFix>;

/** Answers each request and each new watcher with the current reading; null means no signal. */
export function createFakeLocation(initialReading: FakeReading | null) {
  const fixes = createEmitter<LocationFix>();
  const errors = createEmitter<LocationError>();
  let reading: FakeReading | LocationError | null = initialReading;

  const reportReading: LocationService['requestFix'] = (onFix, onError) => {
    if (typeof reading === 'string') {
      onError(reading);
    } else if (reading) {
      onFix({
        accuracyM: 10,
        timestampMs: Date.now(),
        courseDeg: null,
        speedMps: null,
        ...reading,
      });
    }
  };

  const service: LocationService = {
    requestFix(onFix, onError) {
      void Promise.resolve().then(() => reportReading(onFix, onError));
    },
    watchFixes(onFix, onError) {
      const subscriptions = [fixes.subscribe(onFix), errors.subscribe(onError)];
      service.requestFix(onFix, onError);
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };

  return {
    ...service,
    setReading(nextReading: FakeReading | LocationError | null) {
      reading = nextReading;
      reportReading(fixes.emit, errors.emit);
    },
    getWatcherCount: fixes.getListenerCount,
  };
}
