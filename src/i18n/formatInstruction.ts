import type { TFunction } from 'i18next';
import { getCompassPoint, getRelativeDirection } from '../domain/geo/direction';
import {
  isDoubleTurn,
  type Instruction,
} from '../domain/guidance/instructions';
import type { WalkSummary } from '../domain/guidance/walkSummary';
import type { Formatter } from './createFormatter';

const MAX_NOW_DISTANCE_M = 5;

export interface InstructionText {
  headline: string;
  detail: string | null;
  stairs: string | null;
  /** The action after this one, or the status of a reroute that may replace it. */
  next: string | null;
}

/** Directions are relative to `headingDeg`, or compass points if it is null. */
export function formatInstruction(
  walk: WalkSummary,
  headingDeg: number | null,
  t: TFunction,
  formatter: Formatter,
): InstructionText {
  const { instruction, rerouteStatus } = walk;
  const { action, distanceM, stairs } = instruction;
  const bearingDeg =
    action === 'approach'
      ? walk.bearingDeg
      : (walk.routeBearingDeg ?? walk.bearingDeg);
  const point = t(`compassPoints.${getCompassPoint(bearingDeg)}`);
  const relativeDirection =
    headingDeg === null
      ? null
      : t(`directions.${getRelativeDirection(bearingDeg - headingDeg)}`);
  // At the route's end, the screen shows the same distance below the compass.
  const distance =
    action === 'route_end'
      ? formatter.formatDistance(distanceM)
      : formatter.formatRoundedDistance(distanceM);
  const timing = t(
    distanceM < MAX_NOW_DISTANCE_M ? 'timing.now' : 'timing.ahead',
    { distance },
  );

  return {
    headline: t(`instructions.${action}`, { distance, point, timing }),
    detail: formatDetail(
      instruction,
      { distance, point, relativeDirection },
      t,
    ),
    stairs: stairs && t(`stairs.${stairs}`),
    next: rerouteStatus
      ? t(`reroute.${rerouteStatus}`)
      : formatNextAction(instruction, t, formatter),
  };
}

/** Omits the next action unless the user needs it before the next announcement. */
export function formatAnnouncement(
  walk: WalkSummary,
  t: TFunction,
  formatter: Formatter,
): string {
  const { instruction, courseDeg } = walk;
  const { headline, detail, stairs, next } = formatInstruction(
    walk,
    courseDeg,
    t,
    formatter,
  );
  const isNextNeeded =
    instruction.action === 'depart' || isDoubleTurn(instruction);

  return [headline, detail, isNextNeeded && next, stairs]
    .filter(Boolean)
    .join(t('sentenceSeparator'));
}

function formatDetail(
  { action, detail }: Instruction,
  {
    distance,
    point,
    relativeDirection,
  }: { distance: string; point: string; relativeDirection: string | null },
  t: TFunction,
): string | null {
  const direction = relativeDirection ?? t('directions.compass', { point });

  switch (action) {
    case 'depart':
      return formatDepartDetail(detail, relativeDirection, t);
    case 'turn_around':
      return t('instructionDetails.way', { direction });
    case 'return_to_route':
      return t('instructionDetails.wayBack', { distance, direction });
    case 'approach':
      return t('instructionDetails.place', { direction });
    case 'route_end':
      return t('instructionDetails.beyondRoute', { distance });
    case 'locate':
      return t('instructionDetails.followArrow');
    default:
      return detail;
  }
}

function formatDepartDetail(
  street: string | null,
  direction: string | null,
  t: TFunction,
): string | null {
  if (street === null) {
    return direction && t('instructionDetails.way', { direction });
  }
  return direction
    ? t('instructionDetails.streetAndDirection', { street, direction })
    : t('instructionDetails.street', { street });
}

function formatNextAction(
  instruction: Instruction,
  t: TFunction,
  formatter: Formatter,
): string | null {
  const { action, next } = instruction;
  if (next === null) {
    return null;
  }
  const distance = formatter.formatRoundedDistance(next.distanceM);
  const timing = isDoubleTurn(instruction)
    ? t('nextTiming.immediately')
    : t(action === 'depart' ? 'nextTiming.ahead' : 'nextTiming.later', {
        distance,
      });

  return t(`nextInstructions.${next.action}`, { timing });
}
