import type { Coordinates } from '../src/domain/geo/coordinates';
import { getShortestRotationDeg } from '../src/domain/geo/direction';
import type { WalkingRoute } from '../src/domain/guidance/route';
import { createFormatter } from '../src/i18n/createFormatter';
import { createI18n } from '../src/i18n/createI18n';
import { formatInstruction } from '../src/i18n/formatInstruction';
import {
  selectIsWalking,
  selectRevealedVisit,
} from '../src/store/draw/drawSelectors';
import { selectWalk } from '../src/store/guidance/guidanceSelectors';
import { buildPlace } from './builders';
import { createGpsNoise } from './gpsNoise';
import { launchStoreWithWalk } from './launchStore';
import { createPedestrian, type Display, type Mistake } from './pedestrian';
import { buildRoute } from './routeBuilders';
import { buildStreetMap } from './streetMap';
import { createTestServices } from './testServices';

const SPEED_MPS = 1.4;
const DRIFT_M = 5;
const DRIFT_CORRELATION_S = 30;

/** The precision with which a person reads an angle off the compass. */
const ANGLE_STEP_DEG = 15;

/** The pedestrian gives up after walking this much more than the route. */
const MAX_DETOUR_M = 1000;

interface Scenario {
  route: WalkingRoute;
  destination: Coordinates;
  seed: number;
  mistake?: Mistake;
  isOffline?: boolean;
}

/** Draws a place and lets a pedestrian walk to it, with one drifting fix a second. */
export async function simulateWalk({
  route,
  destination,
  seed,
  mistake,
  isOffline = false,
}: Scenario) {
  const start = buildStreetMap(route);
  const pedestrian = createPedestrian(start, readDisplay, mistake);
  const addDrift = createGpsNoise(seed, DRIFT_M, DRIFT_CORRELATION_S);

  const services = createTestServices();
  services.server.places = [buildPlace('A', destination)];
  services.location.setReading(addDrift(start.position));
  services.api.getRoute
    .mockResolvedValueOnce(route)
    .mockImplementation(() =>
      Promise.resolve(buildRoute(pedestrian.findPathToEnd())),
    );
  const store = await launchStoreWithWalk(services);
  services.network.setOffline(isOffline);

  const { t } = createI18n('en');
  const formatter = createFormatter(t, services.locale, 'm');

  function readDisplay(headingDeg: number): Display {
    const walk = selectWalk(store.getState())!;
    const readAngleDeg = (bearingDeg: number) =>
      ANGLE_STEP_DEG *
      Math.round(
        getShortestRotationDeg(headingDeg, bearingDeg) / ANGLE_STEP_DEG,
      );

    return {
      headline: formatInstruction(walk, headingDeg, t, formatter).headline,
      markerDeg:
        walk.routeBearingDeg === null
          ? null
          : readAngleDeg(walk.routeBearingDeg),
      arrowDeg: readAngleDeg(walk.bearingDeg),
    };
  }

  let walkedM = 0;
  while (
    selectIsWalking(store.getState()) &&
    walkedM < route.totalM + MAX_DETOUR_M
  ) {
    pedestrian.walkDistance(SPEED_MPS);
    walkedM += SPEED_MPS;
    // Much faster than the asynchronous variant. A response takes a few iterations to settle.
    jest.advanceTimersByTime(1000);
    await Promise.resolve();
    services.location.setReading({
      ...addDrift(pedestrian.getPosition()),
      accuracyM: DRIFT_M,
      courseDeg: pedestrian.getHeadingDeg(),
      speedMps: SPEED_MPS,
    });
  }
  store.killProcess();

  return {
    hasArrived: selectRevealedVisit(store.getState()) !== undefined,
    walkedM,
    rerouteCount: services.api.getRoute.mock.calls.length - 1,
    hasMadeMistake: pedestrian.hasMadeMistake(),
  };
}
