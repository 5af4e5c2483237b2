import { useMemo } from 'react';
import {
  createVisitSearch,
  groupVisits,
  type VisitGroup,
} from '../../domain/visits/history';
import type { Visit } from '../../domain/visits/visit';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../hooks/useStore';
import { selectStartOfTodayMs } from '../../store/device/deviceSlice';
import { selectVerdictsByPlaceId } from '../../store/visits/verdictsSlice';

/** A group stands for its heading, and precedes its visits. */
export type HistoryItem = VisitGroup | Visit;

/** Returns the visits that match `query` and `isLovedOnly`, in date groups. */
export function useHistoryItems(
  visits: Visit[],
  query: string,
  isLovedOnly: boolean,
): HistoryItem[] {
  const formatter = useFormatter();
  const todayMs = useAppSelector(selectStartOfTodayMs);
  const verdicts = useAppSelector(selectVerdictsByPlaceId);
  const isSearching = query.trim() !== '';

  // Built once a search, not once a keystroke, and not at all for browsing.
  const searchVisits = useMemo(
    () => (isSearching ? createVisitSearch(visits, formatter) : null),
    [formatter, isSearching, visits],
  );

  return useMemo(() => {
    const matches = (searchVisits?.(query) ?? visits).filter(
      visit => !isLovedOnly || verdicts.get(visit.placeId) === 'loved',
    );
    return groupVisits(matches, todayMs).flatMap(group => [
      group,
      ...group.visits,
    ]);
  }, [isLovedOnly, query, searchVisits, todayMs, verdicts, visits]);
}
