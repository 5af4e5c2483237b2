import { createSelector } from '@reduxjs/toolkit';
import { endOfDay } from 'date-fns/endOfDay';
import type { Visit } from '../../domain/visits/visit';
import { selectStartOfTodayMs } from '../device/deviceSlice';
import type { RootState } from '../types';

/** Newest first, without deleted visits. */
export const selectVisits = createSelector(
  [(state: RootState) => state.visits.records],
  records => records.filter(visit => !visit.deleted).reverse(),
);

export function selectVisitCount(state: RootState): number {
  return selectVisits(state).length;
}

export function selectVisitById(
  state: RootState,
  visitId: string,
): Visit | undefined {
  return selectVisits(state).find(visit => visit.id === visitId);
}

export function selectTodaysVisit(state: RootState): Visit | undefined {
  const todayMs = selectStartOfTodayMs(state);
  const endOfTodayMs = endOfDay(todayMs).getTime();
  // Visits can be dated after today if the clock was set back.
  const lastVisit = selectVisits(state).find(
    visit => Date.parse(visit.arrivedAt) <= endOfTodayMs,
  );
  const isToday = lastVisit && Date.parse(lastVisit.arrivedAt) >= todayMs;
  return isToday ? lastVisit : undefined;
}
