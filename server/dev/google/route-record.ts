import polylineCodec from '@googlemaps/polyline-codec';
import { getDistanceM, type Coordinates } from '../../src/geo.js';
import type { Language } from '../../src/schemas/common.schemas.js';
import { getStreetName } from '../city/streets.js';
import { planWalk, type Leg } from '../city/walk.js';
import { createRandom, getCyclicItem } from '../random.js';
import { toLatLng } from './lat-lng.js';

const WALKING_SPEED_M_PER_S = 1.3;
const STAIRS_PROBABILITY = 0.06;

const PHRASES = {
  en: {
    directions: ['north', 'east', 'south', 'west'],
    DEPART: 'Head {direction} on {street}',
    TURN_LEFT: 'Turn left onto {street}',
    TURN_RIGHT: 'Turn right onto {street}',
    stairs: 'Take the stairs',
    destination: 'Destination will be on the right',
  },
  ja: {
    directions: ['北', '東', '南', '西'],
    DEPART: '{street}を{direction}に進む',
    TURN_LEFT: '左折して{street}に入る',
    TURN_RIGHT: '右折して{street}に入る',
    stairs: '階段を使う',
    destination: '目的地は前方右側です',
  },
};

function getManeuver(leg: Leg, previous?: Leg) {
  if (!previous) {
    return 'DEPART';
  }
  return (previous.bearingDeg + 90) % 360 === leg.bearingDeg
    ? 'TURN_RIGHT'
    : 'TURN_LEFT';
}

/** Returns a walk through the generated city in the format of the Routes API. */
export function createRouteRecord(
  origin: Coordinates,
  destination: Coordinates,
  language: Language,
) {
  const phrases = PHRASES[language];
  const legs = planWalk(origin, destination);
  const steps = legs.map((leg, index) => {
    const maneuver = getManeuver(leg, legs[index - 1]);
    const text = phrases[maneuver]
      .replace('{street}', getStreetName(leg.end, leg.axis, language))
      .replace(
        '{direction}',
        getCyclicItem(phrases.directions, leg.bearingDeg / 90),
      );
    const hasStairs =
      createRandom(JSON.stringify(leg.end))() < STAIRS_PROBABILITY;
    const instructions = [
      text,
      ...(hasStairs ? [phrases.stairs] : []),
      ...(index === legs.length - 1 ? [phrases.destination] : []),
    ].join('\n');
    return {
      distanceMeters: Math.round(getDistanceM(leg.start, leg.end)),
      startLocation: { latLng: toLatLng(leg.start) },
      endLocation: { latLng: toLatLng(leg.end) },
      navigationInstruction: { maneuver, instructions },
    };
  });
  const distanceMeters = steps.reduce(
    (sum, step) => sum + step.distanceMeters,
    0,
  );
  return {
    distanceMeters,
    duration: `${Math.round(distanceMeters / WALKING_SPEED_M_PER_S)}s`,
    polyline: {
      encodedPolyline: polylineCodec.encode([
        origin,
        ...legs.map(leg => leg.end),
      ]),
    },
    legs: [{ steps }],
  };
}
