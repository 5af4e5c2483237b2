import { movePoint } from '../dev/preview/simulator/geometry';
import { getAngleBetweenDeg } from '../src/domain/geo/direction';
import { getBearingDeg, getDistanceM } from '../src/domain/geo/geo';
import { findPathToEnd, findPointsAhead, type Junction } from './streetMap';

/** A turn that the screen puts this near is taken at the current junction. */
const MAX_TURN_DISTANCE_M = 10;

/** A street is judged by where it leads within this distance. */
const SIGHT_M = 12;

/** A marker that stays this far behind for this long is a reason to turn back. */
const MIN_BEHIND_DEG = 110;
const MIN_BEHIND_M = 6;

/** What Navigate shows. Angles are clockwise from straight ahead. */
export interface Display {
  headline: string;
  markerDeg: number | null;
  arrowDeg: number;
}

/** Each mistake lasts for `inattentionM`, during which the pedestrian ignores the screen. */
export interface Mistake {
  kind: 'wrongStart' | 'missedTurn';
  inattentionM: number;
}

/**
 * A person who sees the streets that leave a junction but not which of them is
 * the route, and chooses by what `readDisplay` returns for their heading.
 */
export function createPedestrian(
  start: Junction,
  readDisplay: (headingDeg: number) => Display,
  mistake?: Mistake,
) {
  let pendingMistake = mistake;
  let inattentionM = 0;
  let markerBehindM = 0;
  let isReturning = false;
  let position = start.position;
  let headingDeg = 0;
  let from = start;
  let to = start;

  function enterStreet(street: Junction) {
    isReturning = street === from;
    [from, to] = [to, street];
    headingDeg = getBearingDeg(from.position, to.position);
  }

  /** Returns the street that leads most nearly to `turnDeg`, other than the way back. */
  function findStreet(turnDeg: number): Junction {
    const getErrorDeg = (street: Junction) =>
      Math.min(
        ...findPointsAhead(to, street, SIGHT_M).map(point =>
          getAngleBetweenDeg(
            getBearingDeg(to.position, point),
            headingDeg + turnDeg,
          ),
        ),
      );

    return to.neighbors
      .filter(street => street !== from)
      .reduce((best, street) =>
        getErrorDeg(street) < getErrorDeg(best) ? street : best,
      );
  }

  function chooseStreet(): Junction {
    const onwardStreets = to.neighbors.filter(street => street !== from);
    if (onwardStreets.length <= 1) {
      return onwardStreets[0] ?? from;
    }
    if (inattentionM > 0) {
      return findStreet(0);
    }

    const display = readDisplay(headingDeg);
    const turnDeg = getIntendedTurnDeg(display);
    const isWrongStart = pendingMistake?.kind === 'wrongStart';
    const wrongStreet = findStreet(isWrongStart ? turnDeg + 180 : 0);
    const canGoWrong =
      wrongStreet !== findStreet(turnDeg) &&
      (isWrongStart || readTurnDeg(display) !== null);
    if (pendingMistake && canGoWrong) {
      inattentionM = pendingMistake.inattentionM;
      pendingMistake = undefined;
      return wrongStreet;
    }
    return findStreet(turnDeg);
  }

  function checkMarker(walkedM: number) {
    const { markerDeg, arrowDeg } = readDisplay(headingDeg);
    const isBehind = Math.abs(markerDeg ?? arrowDeg) >= MIN_BEHIND_DEG;
    markerBehindM = isBehind ? markerBehindM + walkedM : 0;
    const isJunctionInSight = getDistanceM(position, to.position) <= SIGHT_M;
    if (markerBehindM >= MIN_BEHIND_M && !isReturning && !isJunctionInSight) {
      enterStreet(from);
    }
  }

  return {
    getPosition: () => position,
    getHeadingDeg: () => headingDeg,
    hasMadeMistake: () => pendingMistake !== mistake,
    /** For the route server. */
    findPathToEnd: () => [
      position,
      ...findPathToEnd(from.towardsEnd === to ? to : from),
    ],
    walkDistance(distanceM: number) {
      if (inattentionM <= 0) {
        checkMarker(distanceM);
      }
      let remainingM = distanceM;
      while (getDistanceM(position, to.position) <= remainingM) {
        remainingM -= getDistanceM(position, to.position);
        position = to.position;
        enterStreet(chooseStreet());
      }
      position = movePoint(position, headingDeg, remainingM);
      inattentionM -= distanceM;
    },
  };
}

/** Follows the marker, or the words where they call for a turn that it has only begun to show. */
function getIntendedTurnDeg(display: Display): number {
  const pointerDeg = display.markerDeg ?? display.arrowDeg;
  const turnDeg = readTurnDeg(display);
  const isMarkerLagging =
    turnDeg !== null && pointerDeg / turnDeg >= 0 && pointerDeg / turnDeg < 1;

  return isMarkerLagging ? turnDeg : pointerDeg;
}

function readTurnDeg({ headline }: Display): number | null {
  const [, side, distanceM = 0] =
    /^Turn (left|right) (?:now|in (\d+)\sm)$/.exec(headline) ?? [];
  if (side === undefined || Number(distanceM) > MAX_TURN_DISTANCE_M) {
    return null;
  }
  return side === 'left' ? -60 : 60;
}
