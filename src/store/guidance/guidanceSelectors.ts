import { createSelector } from '@reduxjs/toolkit';
import { getDistanceM } from '../../domain/geo/geo';
import {
  getRemainingWalk,
  measureRoute,
} from '../../domain/guidance/measuredRoute';
import { summarizeWalk } from '../../domain/guidance/walkSummary';
import { selectLocationAccess } from '../device/deviceSlice';
import { selectActiveDraw, selectIsWalking } from '../draw/drawSelectors';
import type { RootState } from '../types';
import { selectTracking } from './guidanceSlice';

export const selectMeasuredRoute = createSelector(
  [(state: RootState) => selectActiveDraw(state)?.route],
  route => route && measureRoute(route),
);

export const selectDestination = createSelector(
  [selectActiveDraw],
  draw => draw && { lat: draw.destLat, lng: draw.destLng },
);

export function selectOdometer(state: RootState) {
  const draw = selectActiveDraw(state);
  return draw && (state.guidance.odometer ?? draw.odometer);
}

/** Pocket mode lasts only while there is a walk to guide. */
export function selectIsPocketMode(state: RootState): boolean {
  return (
    state.guidance.isPocketMode &&
    selectIsWalking(state) &&
    selectLocationAccess(state) === 'granted'
  );
}

/** What the user may know about the active draw; null without one, or without a fix. */
export const selectWalk = createSelector(
  [
    selectTracking,
    selectMeasuredRoute,
    selectDestination,
    selectActiveDraw,
    (state: RootState) => state.device.clockMs,
  ],
  (tracking, route, destination, draw, clockMs) => {
    if (!tracking.fix || !route || !destination || !draw) {
      return null;
    }
    const remaining = getRemainingWalk(route, tracking.progressM);
    const origin = { lat: draw.originLat, lng: draw.originLng };
    // After a reroute, the way from the origin to the new route counts as completed.
    const totalM =
      getDistanceM(origin, route.polyline[0] ?? origin) + route.totalM;
    const nowMs = Math.max(clockMs, tracking.fix.timestampMs);

    return {
      ...summarizeWalk(tracking, route, destination, tracking.fix),
      fix: tracking.fix,
      destination,
      arrivalMs: nowMs + remaining.durationS * 1000,
      completedFraction: totalM > 0 ? 1 - remaining.distanceM / totalM : 1,
      warnings: route.warnings ?? [],
    };
  },
);

export type Walk = NonNullable<ReturnType<typeof selectWalk>>;
