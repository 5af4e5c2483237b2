import { createSelector } from '@reduxjs/toolkit';
import { isSameDay } from 'date-fns/isSameDay';
import { isDrawInProgress, type ActiveDraw } from '../../domain/draw/draw';
import {
  DEFAULT_FILTERS,
  type FilterSettings,
} from '../../domain/draw/filters';
import type { Visit } from '../../domain/visits/visit';
import { selectIsPremium } from '../account/accountSelectors';
import { selectLocationAccess } from '../device/deviceSlice';
import type { RootState } from '../types';
import { selectVerdictsByPlaceId } from '../visits/verdictsSlice';
import { selectVisits } from '../visits/visitsSelectors';

export const selectDrawFailure = (state: RootState) => state.draw.failure;

export const selectIsDrawing = (state: RootState) =>
  state.draw.current?.state === 'drawing';

export const selectDrawStage = (state: RootState) =>
  selectIsDrawing(state) ? state.draw.stage : null;

/** Changes whenever the draw replaces a screen's controls. */
export const selectDrawStatus = ({ draw }: RootState) =>
  draw.failure?.reason ?? draw.current?.state ?? 'idle';

export const selectIsWalking = (state: RootState) =>
  state.draw.current?.state === 'active';

export const selectIsReadyToDraw = (state: RootState) =>
  !isDrawInProgress(state.draw.current) &&
  !state.draw.failure &&
  selectLocationAccess(state) === 'granted';

/** Holds the hidden place, so only the store may use it. */
export function selectActiveDraw({ draw }: RootState): ActiveDraw | null {
  return draw.current?.state === 'active' ? draw.current : null;
}

/** Saved filters are kept without premium, but do not apply. */
export function selectEffectiveFilters(state: RootState): FilterSettings {
  return selectIsPremium(state) ? state.filters : DEFAULT_FILTERS;
}

/** The current draw's visit, from arrival until Reveal is closed. */
export const selectRevealedVisit = createSelector(
  [(state: RootState) => state.draw.current, selectVisits],
  (draw, visits) =>
    draw?.state === 'arrived'
      ? visits.find(visit => visit.drawId === draw.id)
      : undefined,
);

/** The visit of the latest walk, if it led to one. Without a record of that walk, the newest visit. */
export const selectLastLunch = createSelector(
  [(state: RootState) => state.lastWalk, selectVisits],
  (lastWalk, visits) =>
    lastWalk
      ? visits.find(visit => visit.drawId === lastWalk.drawId)
      : visits[0],
);

export function selectTodaysLunch(state: RootState): Visit | undefined {
  const visit = selectLastLunch(state);
  return visit && isSameDay(visit.arrivedAt, state.device.clockMs)
    ? visit
    : undefined;
}

export function selectLunchWithoutVerdict(state: RootState): Visit | undefined {
  const visit = selectLastLunch(state);
  return visit && !selectVerdictsByPlaceId(state).has(visit.placeId)
    ? visit
    : undefined;
}

export const selectWalkStart = (state: RootState) => state.lastWalk?.start;
