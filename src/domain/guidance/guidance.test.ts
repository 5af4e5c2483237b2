import fc from 'fast-check';
import {
  ORIGIN,
  buildFix,
  buildRoute,
  getPoint,
} from '../../../test/routeBuilders';
import type { Coordinates } from '../geo/coordinates';
import {
  applyFix,
  applyNewRoute,
  createGuidanceState,
  isSignalWeak,
  recordRerouteRequest,
  resumeGuidance,
  shouldReroute,
} from './guidance';
import { getInstruction, isTurnImminent } from './instructions';
import { measureRoute } from './measuredRoute';

fc.configureGlobal({ seed: 1, numRuns: 50 });

type Offset = [northM: number, eastM: number];

const STRAIGHT = [ORIGIN, getPoint(300, 0)];
const CORNER = [ORIGIN, getPoint(100, 0), getPoint(100, 200)];
const HAIRPIN = [ORIGIN, getPoint(100, 0), getPoint(100, 8), getPoint(0, 8)];
/** The fourth step crosses the first, 100 m north of the origin. */
const LOOP = [
  ORIGIN,
  getPoint(200, 0),
  getPoint(200, 100),
  getPoint(100, 100),
  getPoint(100, -200),
];

/** Drives guidance as the store does: with fixes and a 1 s timer. */
function startWalk(
  points: Coordinates[],
  destination = points.at(-1) ?? ORIGIN,
) {
  let route = measureRoute(buildRoute(points));
  let nowMs = 0;
  let state = createGuidanceState(nowMs);
  const requestTimesS: number[] = [];

  function requestRerouteIfDue() {
    if (shouldReroute(state, nowMs)) {
      state = recordRerouteRequest(Object.freeze(state), nowMs);
      requestTimesS.push(nowMs / 1000);
    }
  }

  return {
    requestTimesS,
    getState: () => state,
    getInstruction: () => getInstruction(route, state.progressM),
    isSignalWeak: () => isSignalWeak(state, nowMs),
    sendFix(offset: Offset, accuracyM = 5) {
      const fix = buildFix(getPoint(...offset), {
        accuracyM,
        timestampMs: nowMs,
      });
      state = applyFix(Object.freeze(state), route, destination, fix, nowMs);
      requestRerouteIfDue();
    },
    advanceSeconds(durationS: number) {
      for (let elapsedS = 0; elapsedS < durationS; elapsedS++) {
        nowMs += 1000;
        requestRerouteIfDue();
      }
    },
    receiveRoute(newPoints: Coordinates[]) {
      route = measureRoute(buildRoute(newPoints));
      state = applyNewRoute(Object.freeze(state), route, destination, nowMs);
    },
    resumeAfterSeconds(durationS: number) {
      nowMs += durationS * 1000;
      state = resumeGuidance(Object.freeze(state), nowMs);
    },
  };
}

describe('progress', () => {
  it('is null until a fix is on the route', () => {
    const walk = startWalk(STRAIGHT);

    walk.sendFix([50, 60]);

    expect(walk.getState().progressM).toBeNull();
  });

  it('starts on the first leg of a hairpin although the last is nearer', () => {
    const walk = startWalk(HAIRPIN);

    walk.sendFix([20, 5]);

    expect(walk.getInstruction().stepIndex).toBe(0);
  });

  it('starts on the fourth step after a relaunch there', () => {
    const walk = startWalk(LOOP);

    walk.sendFix([100, -20]);

    expect(walk.getInstruction().stepIndex).toBe(3);
  });

  it('stays on the first leg of a hairpin although the last is nearer', () => {
    const walk = startWalk(HAIRPIN);
    walk.sendFix([0, 0]);

    walk.sendFix([20, 5]);

    expect(walk.getInstruction().stepIndex).toBe(0);
  });

  it('stays on the last leg of a hairpin although the first is nearer', () => {
    const walk = startWalk(HAIRPIN);
    walk.sendFix([100, 4]);
    walk.sendFix([90, 8]);

    walk.sendFix([60, 2]);

    expect(walk.getInstruction().stepIndex).toBe(2);
  });

  it('moves to the last leg of a hairpin once the user walks along it', () => {
    const walk = startWalk(HAIRPIN);
    walk.sendFix([60, 0]);

    [60, 50, 40, 30].forEach(northM => walk.sendFix([northM, 8]));

    expect(walk.getState().progressM).toBeCloseTo(178);
  });

  it('still shows a turn 25 m ahead from the opposite pavement', () => {
    const walk = startWalk(CORNER);
    walk.sendFix([60, 30]);

    walk.sendFix([75, 30]);

    expect(walk.getInstruction()).toMatchObject({
      action: 'turn_right',
      distanceM: expect.closeTo(25),
    });
  });

  it('still shows a turn that the user has overshot', () => {
    const walk = startWalk(CORNER);
    walk.sendFix([90, 0]);

    walk.sendFix([120, 0]);

    expect(walk.getInstruction().action).toBe('turn_right');
  });

  it('follows a shortcut from the first step to the fourth', () => {
    const walk = startWalk(LOOP);
    walk.sendFix([50, 0]);

    walk.sendFix([100, -50], 40);

    expect(walk.getInstruction().stepIndex).toBe(3);
  });

  it('stays on the current step where the route crosses itself', () => {
    const walk = startWalk(LOOP);
    walk.sendFix([90, 10]);

    walk.sendFix([100, 10]);

    expect(walk.getInstruction().stepIndex).toBe(0);
  });

  it('decreases when the user walks backwards', () => {
    const walk = startWalk(STRAIGHT);
    walk.sendFix([100, 0]);

    walk.sendFix([90, 0]);

    expect(walk.getState().progressM).toBeCloseTo(90);
  });

  it.each([
    [24, 1],
    [26, 0],
  ])(
    'after %d m backwards across a turn is on step index %d',
    (backtrackM, expectedIndex) => {
      const walk = startWalk(CORNER);
      walk.sendFix([100, 10]);

      walk.sendFix([110 - backtrackM, 0]);

      expect(walk.getInstruction().stepIndex).toBe(expectedIndex);
    },
  );

  it('ignores an inaccurate fix', () => {
    const walk = startWalk(STRAIGHT);
    walk.sendFix([50, 0]);
    walk.advanceSeconds(60);

    walk.sendFix([200, 0], 101);

    expect(walk.getState().progressM).toBeCloseTo(50);
  });

  it('restarts from the current fix on a new route', () => {
    const walk = startWalk(STRAIGHT);
    walk.sendFix([100, 0]);
    walk.sendFix([100, 60]);

    walk.receiveRoute([getPoint(90, 60), getPoint(300, 60), getPoint(300, 0)]);

    expect(walk.getState().progressM).toBeCloseTo(10);
  });

  it('makes every turn imminent, in order, for any fix spacing and bias', () => {
    const biasArbitrary = fc.integer({ min: -8, max: 8 });
    const getLegM = (alongM: number, startM: number, lengthM: number) =>
      Math.min(lengthM, Math.max(0, alongM - startM));

    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 13 }),
        biasArbitrary,
        biasArbitrary,
        (spacingM, northBiasM, eastBiasM) => {
          const walk = startWalk(LOOP);
          const imminentIndexes = new Set<number>();

          for (let alongM = 0; alongM <= 700; alongM += spacingM) {
            const northM = getLegM(alongM, 0, 200) - getLegM(alongM, 300, 100);
            const eastM = getLegM(alongM, 200, 100) - getLegM(alongM, 400, 300);
            walk.sendFix([northM + northBiasM, eastM + eastBiasM]);
            if (isTurnImminent(walk.getInstruction())) {
              imminentIndexes.add(walk.getInstruction().stepIndex);
            }
          }

          expect([...imminentIndexes]).toEqual([0, 1, 2]);
        },
      ),
    );
  });

  it('yields a finite distance for any fixes on any route, even of one point', () => {
    const distanceArbitrary = fc.constantFrom(0, 8, 30, 100);
    const offsetsArbitrary = fc.array(
      fc.tuple(distanceArbitrary, distanceArbitrary),
      { minLength: 1, maxLength: 6 },
    );

    fc.assert(
      fc.property(
        offsetsArbitrary,
        offsetsArbitrary,
        (routeOffsets, fixOffsets) => {
          const walk = startWalk(
            routeOffsets.map(offset => getPoint(...offset)),
          );

          for (const offset of fixOffsets) {
            walk.sendFix(offset);
            expect(Number.isFinite(walk.getInstruction().distanceM)).toBe(true);
          }
        },
      ),
    );
  });
});

describe('rerouting', () => {
  it.each([
    [40, 0],
    [40.1, 1],
  ])(
    '%d m from a segment for 12 s makes %d requests',
    (eastM, expectedCount) => {
      const walk = startWalk(STRAIGHT);

      walk.sendFix([150, eastM]);
      walk.advanceSeconds(12);

      expect(walk.requestTimesS).toHaveLength(expectedCount);
    },
  );

  it.each([
    [100, 1],
    [101, 0],
    [2800, 0],
  ])(
    '200 m off route with an accuracy of %d m makes %d requests',
    (accuracyM, expectedCount) => {
      const walk = startWalk(STRAIGHT);

      walk.sendFix([150, 200], accuracyM);
      walk.advanceSeconds(12);

      expect(walk.requestTimesS).toHaveLength(expectedCount);
    },
  );

  it('is due 10 s after the first of several off-route fixes', () => {
    const walk = startWalk(STRAIGHT);

    for (const eastM of [60, 65, 70]) {
      walk.sendFix([150, eastM]);
      walk.advanceSeconds(4);
    }

    expect(walk.requestTimesS).toEqual([10]);
  });

  it('is not due after 9 s off route, 1 s on it and 9 s off', () => {
    const walk = startWalk(STRAIGHT);

    walk.sendFix([150, 60]);
    walk.advanceSeconds(9);
    walk.sendFix([150, 30]);
    walk.advanceSeconds(1);
    walk.sendFix([150, 60]);
    walk.advanceSeconds(9);

    expect(walk.requestTimesS).toEqual([]);
  });

  it('is not postponed by an inaccurate fix on the route', () => {
    const walk = startWalk(STRAIGHT);
    walk.sendFix([150, 60]);
    walk.advanceSeconds(5);

    walk.sendFix([150, 0], 500);
    walk.advanceSeconds(5);

    expect(walk.requestTimesS).toEqual([10]);
  });

  it('retries a failed request every 20 s', () => {
    const walk = startWalk(STRAIGHT);

    walk.sendFix([150, 60]);
    walk.advanceSeconds(60);

    expect(walk.requestTimesS).toEqual([10, 30, 50]);
  });

  it('does not retry from an inaccurate position', () => {
    const walk = startWalk(STRAIGHT);
    walk.sendFix([150, 60]);
    walk.advanceSeconds(31);

    walk.sendFix([900, 900], 2800);
    walk.advanceSeconds(60);

    expect(walk.requestTimesS).toEqual([10, 30]);
  });

  it('stops once the new route passes the user', () => {
    const walk = startWalk(STRAIGHT);
    walk.sendFix([150, 60]);
    walk.advanceSeconds(10);
    walk.sendFix([175, 60]);

    walk.receiveRoute([getPoint(150, 60), getPoint(300, 0)]);
    walk.advanceSeconds(120);

    expect(walk.requestTimesS).toEqual([10]);
  });

  it.each([
    { movementM: 0, accuracyM: 5, expectedTimesS: [10] },
    { movementM: 19.9, accuracyM: 5, expectedTimesS: [10] },
    { movementM: 20, accuracyM: 5, expectedTimesS: [10, 130] },
    { movementM: 64, accuracyM: 65, expectedTimesS: [10] },
    { movementM: 65, accuracyM: 65, expectedTimesS: [10, 130] },
  ])(
    'off every route, requests at $expectedTimesS s after moving $movementM m with an accuracy of $accuracyM m',
    ({ movementM, accuracyM, expectedTimesS }) => {
      const walk = startWalk(STRAIGHT);
      walk.sendFix([150, 60]);
      walk.advanceSeconds(10);
      walk.receiveRoute(STRAIGHT);
      walk.advanceSeconds(120);

      walk.sendFix([150 + movementM, 60], accuracyM);

      expect(walk.requestTimesS).toEqual(expectedTimesS);
    },
  );

  it('does not count time in the background as time off route', () => {
    const walk = startWalk(STRAIGHT);
    walk.sendFix([150, 60]);

    walk.resumeAfterSeconds(100);
    walk.sendFix([150, 60]);
    walk.advanceSeconds(12);

    expect(walk.requestTimesS).toEqual([110]);
  });
});

describe('the displayed fix', () => {
  it.each([
    [30, 5],
    [31, 2800],
  ])(
    'when an inaccurate fix comes %d s after a good one has an accuracy of %d m',
    (ageS, expectedAccuracyM) => {
      const walk = startWalk(STRAIGHT);
      walk.sendFix([50, 0], 5);
      walk.advanceSeconds(ageS);

      walk.sendFix([50, 200], 2800);

      expect(walk.getState().fix?.accuracyM).toBe(expectedAccuracyM);
    },
  );

  it('is an inaccurate fix when there is no other', () => {
    const walk = startWalk(STRAIGHT);

    walk.sendFix([50, 200], 2800);

    expect(walk.getState().fix).toMatchObject(getPoint(50, 200));
  });
});

describe('isSignalWeak', () => {
  it.each([
    [29, false],
    [30, true],
  ])('%d s after the latest fix is %s', (durationS, expected) => {
    const walk = startWalk(STRAIGHT);
    walk.advanceSeconds(20);
    walk.sendFix([50, 0]);

    walk.advanceSeconds(durationS);

    expect(walk.isSignalWeak()).toBe(expected);
  });

  it.each([
    [100, false],
    [101, true],
  ])('after a fix with an accuracy of %d m is %s', (accuracyM, expected) => {
    const walk = startWalk(STRAIGHT);
    walk.sendFix([50, 0]);

    walk.sendFix([50, 0], accuracyM);

    expect(walk.isSignalWeak()).toBe(expected);
  });

  it('is true when the first fix takes 30 s', () => {
    const walk = startWalk(STRAIGHT);

    walk.advanceSeconds(30);

    expect(walk.isSignalWeak()).toBe(true);
  });

  it('is false again after an accurate fix', () => {
    const walk = startWalk(STRAIGHT);
    walk.sendFix([50, 0], 2800);

    walk.sendFix([50, 0]);

    expect(walk.isSignalWeak()).toBe(false);
  });

  it('is false on return from the background', () => {
    const walk = startWalk(STRAIGHT);
    walk.sendFix([50, 0], 2800);

    walk.resumeAfterSeconds(600);

    expect(walk.isSignalWeak()).toBe(false);
  });
});

describe('isAtRouteEnd', () => {
  const INDOOR_PIN = getPoint(300, 44);

  function walkToRouteEnd(destination = INDOOR_PIN) {
    const walk = startWalk(STRAIGHT, destination);
    walk.sendFix([300, 0]);
    return walk;
  }

  it.each([
    [30, true],
    [31, false],
  ])(
    '%d m from the end, with the pin 44 m indoors, is %s',
    (distanceM, expected) => {
      const walk = startWalk(STRAIGHT, INDOOR_PIN);

      walk.sendFix([300 - distanceM, 0]);

      expect(walk.getState().isAtRouteEnd).toBe(expected);
    },
  );

  it.each([
    [30, 50, false],
    [31, 50, true],
    [15, 51, false],
    [16, 51, true],
  ])(
    'with the pin %d m past the end and an accuracy of %d m is %s',
    (gapM, accuracyM, expected) => {
      const walk = startWalk(STRAIGHT, getPoint(300 + gapM, 0));

      walk.sendFix([275, 0], accuracyM);

      expect(walk.getState().isAtRouteEnd).toBe(expected);
    },
  );

  it.each([
    [44, false],
    [45, true],
  ])(
    'after %d s near the end without the expected arrival is %s',
    (durationS, expected) => {
      const walk = startWalk(STRAIGHT);
      walk.sendFix([280, 0], 65);
      walk.advanceSeconds(durationS);

      walk.sendFix([280, 0], 65);

      expect(walk.getState().isAtRouteEnd).toBe(expected);
    },
  );

  it('is false on an earlier leg that passes the end', () => {
    const walk = startWalk(HAIRPIN, getPoint(0, 52));

    walk.sendFix([10, 5]);

    expect(walk.getState().isAtRouteEnd).toBe(false);
  });

  it('is true after cutting across from an earlier leg towards the pin', () => {
    const walk = startWalk(HAIRPIN, getPoint(0, 90));

    [0, 15, 30, 45].forEach(eastM => walk.sendFix([0, eastM]));

    expect(walk.getState().isAtRouteEnd).toBe(true);
  });

  it('is false for an inaccurate fix at the end', () => {
    const walk = startWalk(STRAIGHT, INDOOR_PIN);

    walk.sendFix([300, 0], 101);

    expect(walk.getState().isAtRouteEnd).toBe(false);
  });

  it('is true after a relaunch between the end and the pin', () => {
    const walk = startWalk(STRAIGHT, getPoint(300, 120));

    walk.sendFix([300, 70], 65);

    expect(walk.getState().isAtRouteEnd).toBe(true);
  });

  it('is true on a one-point route that ends short of the pin', () => {
    const walk = startWalk([ORIGIN], getPoint(0, 44));

    walk.sendFix([0, 0]);

    expect(walk.getState().isAtRouteEnd).toBe(true);
  });

  it('stays true while the user walks on towards the pin', () => {
    const walk = walkToRouteEnd(getPoint(300, 150));

    walk.sendFix([320, 100]);

    expect(walk.getState().isAtRouteEnd).toBe(true);
  });

  it('prevents rerouting', () => {
    const walk = walkToRouteEnd(getPoint(300, 150));

    walk.sendFix([300, 100]);
    walk.advanceSeconds(60);

    expect(walk.requestTimesS).toEqual([]);
  });

  it.each([
    [100, 65],
    [900, 2800],
  ])(
    'stays true when the fix drifts %d m with an accuracy of %d m',
    (driftM, accuracyM) => {
      const walk = walkToRouteEnd();
      walk.advanceSeconds(60);

      walk.sendFix([300 - driftM, 0], accuracyM);

      expect(walk.getState().isAtRouteEnd).toBe(true);
    },
  );

  it.each([
    [49, true],
    [51, false],
  ])('after walking %d m directly away is %s', (distanceM, expected) => {
    const walk = walkToRouteEnd();

    walk.sendFix([300, -distanceM]);

    expect(walk.getState().isAtRouteEnd).toBe(expected);
  });

  it('allows rerouting again after the user walks away', () => {
    const walk = walkToRouteEnd();

    walk.sendFix([300, -80]);
    walk.advanceSeconds(10);

    expect(walk.requestTimesS).toEqual([10]);
  });

  it('is true again beyond the pin after an outlying fix', () => {
    const walk = walkToRouteEnd();
    walk.sendFix([100, 0]);

    walk.sendFix([300, 64], 65);

    expect(walk.getState().isAtRouteEnd).toBe(true);
  });

  it('stays true when a late reroute response arrives', () => {
    const walk = walkToRouteEnd();
    walk.sendFix([300, 64], 65);

    walk.receiveRoute([getPoint(250, -60), getPoint(300, 0)]);

    expect(walk.getState().isAtRouteEnd).toBe(true);
  });

  it('stays true on return from the background', () => {
    const walk = walkToRouteEnd();

    walk.resumeAfterSeconds(60);

    expect(walk.getState().isAtRouteEnd).toBe(true);
  });
});
