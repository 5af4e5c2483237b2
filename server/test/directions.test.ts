import { describe, expect, it } from 'vitest';
import type { Route } from '../src/schemas/directions.schemas.js';
import {
  DESTINATION,
  expectError,
  ORIGIN,
  requestRoute,
} from './support/requests.js';
import { buildAppWithGoogleStub } from './support/stubs.js';
import { buildTestApp, fakes } from './support/test-app.js';

const STEP = {
  startLocation: { latLng: { latitude: 38, longitude: -120 } },
  endLocation: { latLng: { latitude: 38.5, longitude: -120.2 } },
};
const POLYLINE = { encodedPolyline: '_p~iF~ps|U_ulLnnqC' };
const POLYLINE_POINTS = [
  { lat: 38.5, lng: -120.2 },
  { lat: 40.7, lng: -120.95 },
];

async function readRoute(steps: unknown[], fields?: object): Promise<Route> {
  const app = await buildAppWithGoogleStub(() => ({
    routes: [{ legs: [{ steps }], ...fields }],
  }));
  return (await requestRoute(app)).json<Route>();
}

describe('GET /route', () => {
  it('leads from the origin to the destination', async () => {
    const route = (await requestRoute(await buildTestApp())).json<Route>();

    expect(route.polyline[0]).toEqual(ORIGIN);
    expect(route.steps.at(-1)).toMatchObject({
      endLat: DESTINATION.lat,
      endLng: DESTINATION.lng,
    });
  });

  it('returns instructions in the requested language', async () => {
    const response = await requestRoute(await buildTestApp(), {
      language: 'ja',
    });

    expect(response.json<Route>().steps[0]?.instruction).toContain('に進む');
  });

  it('returns no_route when Google finds none', async () => {
    const app = await buildAppWithGoogleStub(() => ({}));

    expectError(await requestRoute(app), 404, 'no_route');
  });

  it.each(['FERRY', 'FERRY_TRAIN'])(
    'returns no_route for a route with the maneuver %s',
    async maneuver => {
      const steps = [STEP, { ...STEP, navigationInstruction: { maneuver } }];
      const app = await buildAppWithGoogleStub(() => ({
        routes: [{ legs: [{ steps }] }],
      }));

      expectError(await requestRoute(app), 404, 'no_route');
    },
  );

  it('returns no_route for a distant destination without calling Google', async () => {
    const response = await requestRoute(await buildTestApp(), { toLat: 36 });

    expectError(response, 404, 'no_route');
    expect(fakes.google.requestCount).toBe(0);
  });

  it.each([
    ['mode', 'driving'],
    ['toLng', 181],
  ])('names the field when %s is %j', async (field, value) => {
    expectError(
      await requestRoute(await buildTestApp(), { [field]: value }),
      400,
      'invalid_request',
      field,
    );
  });
});

describe('Routes API records', () => {
  it('reads every field', async () => {
    const navigationInstruction = {
      maneuver: 'TURN_SLIGHT_LEFT',
      instructions: 'Slight left\nTake the stairs',
    };

    const route = await readRoute(
      [{ ...STEP, distanceMeters: 956, navigationInstruction }],
      {
        distanceMeters: 957,
        duration: '358.6s',
        polyline: POLYLINE,
        warnings: ['Use caution'],
      },
    );

    expect(route).toEqual({
      polyline: POLYLINE_POINTS,
      steps: [
        {
          instruction: 'Slight left\nTake the stairs',
          maneuver: 'slight_left',
          distanceM: 956,
          endLat: 38.5,
          endLng: -120.2,
        },
      ],
      totalM: 957,
      durationS: 359,
      warnings: ['Use caution'],
    });
  });

  it('reads omitted values as zero or empty', async () => {
    const route = await readRoute([
      { ...STEP, endLocation: { latLng: { latitude: 51.5 } } },
    ]);

    expect(route).toMatchObject({
      totalM: 0,
      durationS: 0,
      steps: [{ instruction: '', distanceM: 0, endLng: 0 }],
    });
  });

  it.each([
    ['NAME_CHANGE', 'straight'],
    ['FORK_RIGHT', 'keep_right'],
    ['MANEUVER_UNSPECIFIED', undefined],
  ])('maps the maneuver %s to %s', async (maneuver, expected) => {
    const { steps } = await readRoute([
      { ...STEP, navigationInstruction: { maneuver } },
    ]);

    expect(steps.map(step => step.maneuver)).toEqual([expected]);
  });

  it('joins the steps when the route has no polyline', async () => {
    const route = await readRoute([STEP, { ...STEP, polyline: POLYLINE }]);

    expect(route.polyline).toEqual([
      { lat: 38, lng: -120 },
      ...POLYLINE_POINTS,
    ]);
  });

  it('drops only a malformed step', async () => {
    const route = await readRoute([STEP, { endLocation: null }, STEP]);

    expect(route.steps).toHaveLength(2);
  });

  it('fails on a route without any geometry', async () => {
    const app = await buildAppWithGoogleStub(() => ({
      routes: [{ legs: [] }],
    }));

    expectError(await requestRoute(app), 502, 'upstream_failed');
  });
});
