import type { HeadingService } from '../../src/services/types';
import { createEmitter } from './emitter';

/** A heading of null means that the device has no compass. */
export function createFakeHeading(initialHeadingDeg: number | null = 0) {
  const samples = createEmitter<number | null>();
  let headingDeg = initialHeadingDeg;

  const service: HeadingService = {
    watchHeading(_position, onHeading, onUnavailable) {
      const reportSample = (sampleDeg: number | null) =>
        sampleDeg === null ? onUnavailable() : onHeading(sampleDeg);
      reportSample(headingDeg);
      return samples.subscribe(reportSample);
    },
  };

  return {
    ...service,
    setHeading(nextHeadingDeg: number | null) {
      headingDeg = nextHeadingDeg;
      samples.emit(headingDeg);
    },
    getWatcherCount: samples.getListenerCount,
  };
}
