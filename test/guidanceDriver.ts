import type { Coordinates } from '../src/domain/geo/coordinates';
import type { LocationFix } from '../src/domain/geo/locationFix';
import {
  applyFix,
  applyNewRoute,
  applyTime,
  createGuidanceState,
  findRerouteOrigin,
  recordRerouteRequest,
  recordRerouteStatus,
  resumeGuidance,
} from '../src/domain/guidance/guidance';
import { measureRoute } from '../src/domain/guidance/measuredRoute';
import type { RerouteStatus } from '../src/domain/guidance/reroute';
import { summarizeWalk } from '../src/domain/guidance/walkSummary';
import {
  ORIGIN,
  buildFix,
  buildRoute,
  getPoint,
  interpolateOffsets,
  type Offset,
} from './routeBuilders';

export const STRAIGHT = [ORIGIN, getPoint(300, 0)];
export const CORNER = [ORIGIN, getPoint(100, 0), getPoint(100, 200)];
export const HAIRPIN = [
  ORIGIN,
  getPoint(100, 0),
  getPoint(100, 8),
  getPoint(0, 8),
];

/** Drives the guidance rules as the store does after a relaunch: with fixes and a 1 s timer. */
export function startWalk(
  points: Coordinates[],
  destination = points.at(-1) ?? ORIGIN,
) {
  let route = measureRoute(buildRoute(points));
  let nowMs = 0;
  let state = createGuidanceState(nowMs);
  const requestTimesS: number[] = [];

  function checkGuidance() {
    state = applyTime(Object.freeze(state), route, nowMs);
    const origin = findRerouteOrigin(state, nowMs);
    if (origin) {
      state = recordRerouteRequest(Object.freeze(state), origin, nowMs);
      requestTimesS.push(nowMs / 1000);
    }
  }

  function sendFix(
    offset: Offset,
    accuracyM = 5,
    overrides: Partial<LocationFix> = {},
  ) {
    const fix = buildFix(getPoint(...offset), {
      accuracyM,
      timestampMs: nowMs,
      ...overrides,
    });
    state = applyFix(Object.freeze(state), route, destination, fix, nowMs);
    checkGuidance();
  }

  function advanceSeconds(durationS: number) {
    for (let elapsedS = 0; elapsedS < durationS; elapsedS++) {
      nowMs += 1000;
      checkGuidance();
    }
  }

  const getSummary = () => summarizeWalk(state, route, destination, state.fix!);

  return {
    requestTimesS,
    sendFix,
    advanceSeconds,
    getSummary,
    getState: () => state,
    getInstruction: () => getSummary().instruction,
    walkThrough(offsets: Offset[], overrides: Partial<LocationFix> = {}) {
      for (const offset of interpolateOffsets(offsets)) {
        advanceSeconds(1);
        sendFix(offset, 5, overrides);
      }
    },
    receiveRoute(newPoints: Coordinates[]) {
      route = measureRoute(buildRoute(newPoints));
      state = applyNewRoute(Object.freeze(state), route, destination, nowMs);
    },
    receiveStatus(status: RerouteStatus) {
      state = recordRerouteStatus(Object.freeze(state), status);
    },
    resumeAfterSeconds(durationS: number) {
      nowMs += durationS * 1000;
      state = resumeGuidance(Object.freeze(state), nowMs);
    },
  };
}
