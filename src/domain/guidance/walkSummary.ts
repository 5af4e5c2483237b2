import type { Coordinates } from '../geo/coordinates';
import { getWalkingCourseDeg } from '../geo/direction';
import { getErrorMarginM } from '../geo/errorMargin';
import { getBearingDeg, getDistanceM } from '../geo/geo';
import type { LocationFix } from '../geo/locationFix';
import { getPointAt } from '../geo/polyline';
import type { GuidanceState } from './guidance';
import {
  createInstruction,
  getDepartInstruction,
  getStepInstruction,
  type Instruction,
} from './instructions';
import {
  getRemainingWalk,
  getStepIndex,
  type MeasuredRoute,
} from './measuredRoute';
import type { RerouteStatus } from './reroute';
import { getRouteBearingDeg } from './routeBearing';

/** What the user may know about a walk. */
export interface WalkSummary {
  instruction: Instruction;
  /** Direction of the place. */
  bearingDeg: number;
  straightLineM: number;
  /** Direction to walk now; null where the route gives none. */
  routeBearingDeg: number | null;
  /** Direction in which the user walks; null while they stand. */
  courseDeg: number | null;
  /** Null unless the user is known to be on the route. */
  remaining: { distanceM: number; durationS: number } | null;
  /** Status of the request for the current off-route period, until it succeeds. */
  rerouteStatus: Exclude<RerouteStatus, 'succeeded'> | null;
  isLastStretch: boolean;
  isSignalWeak: boolean;
}

export function summarizeWalk(
  state: GuidanceState,
  route: MeasuredRoute,
  destination: Coordinates,
  fix: LocationFix,
): WalkSummary {
  const { instruction, routeBearingDeg, remaining } = getDirections(
    state,
    route,
    destination,
    fix,
  );
  const isFollowingRoute =
    state.isLocated &&
    state.departure.hasDeparted &&
    !state.direction.isBackward;

  return {
    instruction,
    routeBearingDeg,
    remaining,
    bearingDeg: getBearingDeg(fix, destination),
    straightLineM: getDistanceM(fix, destination),
    courseDeg: getWalkingCourseDeg(fix),
    rerouteStatus: getRerouteStatus(state),
    isLastStretch:
      state.isNearPlace && (isFollowingRoute || state.isAtRouteEnd),
    isSignalWeak: state.isSignalWeak,
  };
}

function getDirections(
  state: GuidanceState,
  route: MeasuredRoute,
  destination: Coordinates,
  fix: LocationFix,
): Pick<WalkSummary, 'instruction' | 'routeBearingDeg' | 'remaining'> {
  const progressM = state.progressM ?? 0;
  const stepIndex = getStepIndex(route, progressM);

  if (state.isAtRouteEnd || !state.isLocated) {
    const action = state.isAtRouteEnd ? 'route_end' : 'locate';
    return {
      instruction: createInstruction(
        action,
        stepIndex,
        getDistanceM(fix, destination),
      ),
      routeBearingDeg: null,
      remaining: null,
    };
  }
  if (state.deviation.hasStrayed) {
    const routePoint = getPointAt(route.segments, progressM);
    return {
      instruction: createInstruction(
        'return_to_route',
        stepIndex,
        getDistanceM(fix, routePoint),
      ),
      routeBearingDeg: getBearingDeg(fix, routePoint),
      remaining: null,
    };
  }
  return {
    instruction: getOnRouteInstruction(state, route, progressM),
    routeBearingDeg: getRouteBearingDeg(
      route,
      destination,
      progressM,
      fix,
      getErrorMarginM(fix),
    ),
    remaining: getRemainingWalk(route, progressM),
  };
}

function getOnRouteInstruction(
  state: GuidanceState,
  route: MeasuredRoute,
  progressM: number,
): Instruction {
  if (state.direction.isBackward) {
    return createInstruction('turn_around', getStepIndex(route, progressM));
  }
  if (!state.departure.hasDeparted) {
    return getDepartInstruction(
      route,
      state.departure.joinedAtM ?? progressM,
      progressM,
    );
  }

  const instruction = getStepInstruction(route, progressM);
  const hasTurnsLeft = instruction.next !== null;
  return state.isNearPlace && !hasTurnsLeft
    ? { ...instruction, action: 'approach' }
    : instruction;
}

function getRerouteStatus({
  deviation: { offRouteSinceMs },
  rerouteRequest,
}: GuidanceState): WalkSummary['rerouteStatus'] {
  if (offRouteSinceMs === null || rerouteRequest === null) {
    return null;
  }
  const { sentAtMs, status } = rerouteRequest;

  return sentAtMs >= offRouteSinceMs && status !== 'succeeded' ? status : null;
}
