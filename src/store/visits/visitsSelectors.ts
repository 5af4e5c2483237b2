import { createSelector } from '@reduxjs/toolkit';
import type { Visit } from '../../domain/visits/visit';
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
