import type { HeadingService } from '../../src/services/types';
import { createEmitter } from './emitter';

const SAMPLE_INTERVAL_MS = 1000;

/** A heading in degrees, null for a device without a compass, or a compass that sends nothing. */
type FakeHeading = number | null | 'silent';

/** Reports the heading to each watcher periodically and on each change. */
export function createFakeHeading(initialHeading: FakeHeading = 0) {
  const changes = createEmitter<void>();
  let heading = initialHeading;

  const service: HeadingService = {
    watchHeading(_position, onHeading, onUnavailable) {
      function reportSample() {
        if (heading === null) {
          onUnavailable();
        } else if (heading !== 'silent') {
          onHeading(heading);
        }
      }

      reportSample();
      const interval = setInterval(reportSample, SAMPLE_INTERVAL_MS);
      const unsubscribe = changes.subscribe(reportSample);
      return () => {
        clearInterval(interval);
        unsubscribe();
      };
    },
  };

  return {
    ...service,
    setHeading(nextHeading: FakeHeading) {
      heading = nextHeading;
      changes.emit();
    },
    getWatcherCount: changes.getListenerCount,
  };
}
