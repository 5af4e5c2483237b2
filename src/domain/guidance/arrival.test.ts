import { ORIGIN, buildFix, getPoint } from '../../../test/routeBuilders';
import { hasArrived } from './arrival';

describe('hasArrived', () => {
  it.each([
    [20, 10, true],
    [30, 50, true],
    [30.1, 50, false],
    [30, 51, false],
    [15, 2000, true],
    [15.1, 2000, false],
  ])(
    'at %d m with an accuracy of %d m is %s',
    (distanceM, accuracyM, expected) => {
      const fix = buildFix(getPoint(distanceM, 0), { accuracyM });

      expect(hasArrived(fix, ORIGIN)).toBe(expected);
    },
  );
});
