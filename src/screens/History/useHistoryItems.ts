import { useMemo } from 'react';
import { groupVisits, type VisitGroup } from '../../domain/visits/history';
import { normalizeText } from '../../domain/textNormalization';
import type { Visit } from '../../domain/visits/visit';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../hooks/useStore';
import { selectStartOfTodayMs } from '../../store/device/deviceSlice';

/** A group stands for its heading, and precedes its visits. */
export type HistoryItem = VisitGroup | Visit;

/** Returns the visits whose name, category or address contain every word of `query`, in date groups. */
export function useHistoryItems(visits: Visit[], query: string): HistoryItem[] {
  const { formatCategory } = useFormatter();
  const todayMs = useAppSelector(selectStartOfTodayMs);
  const isSearching = query.trim() !== '';

  // Built once a search, not once a keystroke, and not at all for browsing.
  const searchIndex = useMemo(
    () =>
      isSearching
        ? visits.map(visit => {
            const { name, address = '' } = visit.place;
            const text = `${name} ${formatCategory(visit.place)} ${address}`;
            return { visit, text: normalizeText(text) };
          })
        : null,
    [formatCategory, isSearching, visits],
  );

  return useMemo(() => {
    const words = normalizeText(query).split(' ');
    const matches = searchIndex
      ?.filter(({ text }) => words.every(word => text.includes(word)))
      .map(({ visit }) => visit);

    return groupVisits(matches ?? visits, todayMs).flatMap(group => [
      group,
      ...group.visits,
    ]);
  }, [query, searchIndex, todayMs, visits]);
}
