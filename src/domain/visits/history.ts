import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subWeeks } from 'date-fns/subWeeks';
import type { Place } from '../places/place';
import { normalizeText } from '../textNormalization';
import type { Visit } from './visit';

export interface VisitGroup {
  period: 'thisWeek' | 'lastWeek' | 'month';
  startMs: number;
  visits: Visit[];
}

interface VisitTotals {
  visitCount: number;
  cuisineCount: number;
  walkedM: number;
}

/** Groups `visits`, which are sorted newest first, into this week, last week and calendar months. */
export function groupVisits(visits: Visit[], nowMs: number): VisitGroup[] {
  const groups: VisitGroup[] = [];
  for (const visit of visits) {
    const arrivedMs = Date.parse(visit.arrivedAt);
    const group = groups.at(-1);
    if (group && arrivedMs >= group.startMs) {
      group.visits.push(visit);
    } else {
      groups.push({ ...getPeriod(arrivedMs, nowMs), visits: [visit] });
    }
  }
  return groups;
}

export function getVisitTotals(visits: Visit[]): VisitTotals {
  const cuisines = new Set(visits.map(visit => visit.place.category));
  cuisines.delete('restaurant');

  return {
    visitCount: visits.length,
    cuisineCount: cuisines.size,
    walkedM: visits.reduce((sum, visit) => sum + visit.walkedM, 0),
  };
}

interface SearchFormatter {
  formatCategory: (place: Place) => string;
  formatMonth: (timeMs: number) => string;
}

/** Returns a search for the visits whose name, category, address or month contain every word of a query. */
export function createVisitSearch(
  visits: Visit[],
  { formatCategory, formatMonth }: SearchFormatter,
): (query: string) => Visit[] {
  // `visits` are sorted newest first, so each month is formatted once.
  let month = { startMs: Infinity, name: '' };
  const entries = visits.map(visit => {
    const arrivedMs = Date.parse(visit.arrivedAt);
    if (arrivedMs < month.startMs) {
      month = {
        startMs: startOfMonth(arrivedMs).getTime(),
        name: formatMonth(arrivedMs),
      };
    }
    const { name, address } = visit.place;
    const fields = [name, formatCategory(visit.place), address, month.name];
    return { visit, text: toSearchText(fields.join(' ')) };
  });

  return query => {
    const words = toSearchText(query).split(' ');
    return entries
      .filter(({ text }) => words.every(word => text.includes(word)))
      .map(({ visit }) => visit);
  };
}

/** Marks the start of each number, so that "1月" does not match "11月". */
function toSearchText(text: string): string {
  return normalizeText(text).replace(/\d+/g, '#$&');
}

/** Keeps only the first character of each word. */
export function maskName(name: string): string {
  return name.replace(
    /(\S)(\S*)/gu,
    (_word, initial: string, rest: string) => initial + '•'.repeat(rest.length),
  );
}

function getPeriod(timeMs: number, nowMs: number): Omit<VisitGroup, 'visits'> {
  const thisWeekMs = startOfISOWeek(nowMs).getTime();
  if (timeMs >= thisWeekMs) {
    return { period: 'thisWeek', startMs: thisWeekMs };
  }
  const lastWeekMs = subWeeks(thisWeekMs, 1).getTime();
  if (timeMs >= lastWeekMs) {
    return { period: 'lastWeek', startMs: lastWeekMs };
  }
  return { period: 'month', startMs: startOfMonth(timeMs).getTime() };
}
