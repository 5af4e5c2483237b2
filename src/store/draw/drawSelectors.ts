import { createSelector } from '@reduxjs/toolkit';
import type { ActiveDraw } from '../../domain/draw/draw';
import {
  DEFAULT_FILTERS,
  type FilterSettings,
} from '../../domain/draw/filters';
import { selectIsPremium } from '../account/accountSelectors';
import type { RootState } from '../types';
import { selectVisits } from '../visits/visitsSelectors';

export const selectDrawFailure = (state: RootState) => state.draw.failure;

export const selectIsDrawing = (state: RootState) =>
  state.draw.current?.state === 'drawing';

export const selectIsWalking = (state: RootState) =>
  state.draw.current?.state === 'active';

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
