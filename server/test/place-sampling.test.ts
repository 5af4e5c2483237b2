import { describe, expect, it } from 'vitest';
import { measureFairness } from '../benchmark/fairness.js';
import { createRandom } from '../dev/random.js';
import { offsetCoordinates } from '../src/geo.js';
import {
  MIN_CANDIDATE_COUNT,
  thinSamples,
  type Sample,
} from '../src/services/place-sampling.js';
import { ORIGIN } from './support/requests.js';

function buildSample(name: string, radiusM: number): Sample {
  const places = Array.from({ length: 20 }, (_, index) => ({
    placeId: `${name}${index}`,
    name,
    ...offsetCoordinates(ORIGIN, radiusM, 0),
    category: 'restaurant',
    photoRefs: [],
    hoursText: [],
    openNowAtDraw: true,
  }));
  return { origin: ORIGIN, places, isSaturated: true };
}

describe('thinSamples', () => {
  it('keeps every match of samples that cover equal areas', () => {
    const samples = [buildSample('a', 100), buildSample('b', 100)];

    expect(thinSamples(samples, () => true, createRandom('seed'))).toHaveLength(
      40,
    );
  });

  it('keeps MIN_CANDIDATE_COUNT places when only a sparse sample has matches', () => {
    const samples = [buildSample('dense', 30), buildSample('sparse', 700)];

    const places = thinSamples(
      samples,
      place => place.name === 'sparse',
      createRandom('seed'),
    );

    expect(places).toHaveLength(MIN_CANDIDATE_COUNT);
  });
});

describe('draws in a city of uneven density', async () => {
  const fairness = await measureFairness(
    { center: ORIGIN, radiusM: 800 },
    1500,
  );

  it('reach every one of several hundred places', () => {
    expect(fairness.placeCount).toBeGreaterThan(250);
    expect(fairness.reachableCount).toBe(fairness.placeCount);
  });

  it('give 90 % of places 0.5 to 1.6 times the uniform probability', () => {
    expect(fairness.nearUniformShare).toBeGreaterThanOrEqual(0.9);
  });
});
