import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subWeeks } from 'date-fns/subWeeks';
import type { Visit } from './visit';

export interface VisitGroup {
  period: 'thisWeek' | 'lastWeek' | 'month';
  startMs: number;
  visits: Visit[];
}

interface VisitTotals {
  visitCount: number;
  placeCount: number;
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
  return {
    visitCount: visits.length,
    placeCount: new Set(visits.map(visit => visit.placeId)).size,
    walkedM: visits.reduce((sum, visit) => sum + visit.walkedM, 0),
  };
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
