import { createSelector } from '@reduxjs/toolkit';
import { getWalkingCourseDeg } from '../../domain/geo/direction';
import { getBearingDeg, getDistanceM } from '../../domain/geo/geo';
import { getInstruction } from '../../domain/guidance/instructions';
import {
  getRemainingWalk,
  measureRoute,
} from '../../domain/guidance/measuredRoute';
import { selectActiveDraw } from '../draw/drawSelectors';
import type { RootState } from '../types';

export const selectMeasuredRoute = createSelector(
  [selectActiveDraw],
  draw => draw && measureRoute(draw.route),
);

export const selectDestination = createSelector(
  [selectActiveDraw],
  draw => draw && { lat: draw.destLat, lng: draw.destLng },
);

export function selectOdometer(state: RootState) {
  const draw = selectActiveDraw(state);
  return draw && (state.guidance.odometer ?? draw.odometer);
}

/** What the user may know about the active draw; null without one. */
export const selectWalk = createSelector(
  [
    selectActiveDraw,
    selectMeasuredRoute,
    selectDestination,
    (state: RootState) => state.guidance,
    (state: RootState) => state.device.clockMs,
  ],
  (
    draw,
    route,
    destination,
    { tracking, isRestored, isSignalWeak },
    clockMs,
  ) => {
    if (!draw || !route || !destination) {
      return null;
    }
    const { fix, progressM, isAtRouteEnd } = tracking;
    const position = fix ?? { lat: draw.originLat, lng: draw.originLng };
    const remaining = getRemainingWalk(route, progressM);
    const nowMs = Math.max(clockMs, fix?.timestampMs ?? 0);
    const totalM = draw.odometer.distanceM + route.totalM;

    return {
      destination,
      bearingDeg: getBearingDeg(position, destination),
      courseDeg: fix && getWalkingCourseDeg(fix),
      straightLineM: getDistanceM(position, destination),
      remaining,
      arrivalMs: nowMs + remaining.durationS * 1000,
      completedFraction: totalM > 0 ? 1 - remaining.distanceM / totalM : 1,
      instruction: getInstruction(route, progressM),
      warnings: route.warnings,
      isAtRouteEnd,
      /** While true, the instruction and the remaining walk are those of the route's start. */
      isLocating: isRestored && progressM === null && !isAtRouteEnd,
      hasPosition: !isRestored || fix !== null,
      isSignalWeak,
    };
  },
);

export type Walk = NonNullable<ReturnType<typeof selectWalk>>;
