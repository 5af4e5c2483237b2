import type { Coordinates } from '../src/domain/geo/coordinates';
import { getPoint } from './routeBuilders';

/** Parameters of the Park–Miller generator. */
const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/**
 * Returns a function that adds an error to each position of a 1 Hz sequence. The
 * error has a standard deviation of `deviationM` on each axis, and persists for
 * about `correlationS`; 0 makes it independent. `seed` is a positive integer.
 */
export function createGpsNoise(
  seed: number,
  deviationM: number,
  correlationS: number,
) {
  const retention = Math.exp(-1 / correlationS);
  let randomState = (seed * MULTIPLIER) % MODULUS;

  function getFraction(): number {
    randomState = (randomState * MULTIPLIER) % MODULUS;
    return randomState / MODULUS;
  }

  /** The Box–Muller transform. */
  function getErrorM(): number {
    const radius = Math.sqrt(-2 * Math.log(getFraction()));
    return deviationM * radius * Math.cos(2 * Math.PI * getFraction());
  }

  function advanceError(errorM: number): number {
    return retention * errorM + Math.sqrt(1 - retention ** 2) * getErrorM();
  }

  let northM = getErrorM();
  let eastM = getErrorM();

  return (position: Coordinates): Coordinates => {
    northM = advanceError(northM);
    eastM = advanceError(eastM);
    return getPoint(northM, eastM, position);
  };
}
