import { HAIRPIN, STRAIGHT, startWalk } from '../../../test/guidanceDriver';
import { ORIGIN, getPoint } from '../../../test/routeBuilders';

describe('isAtRouteEnd', () => {
  const INDOOR_PIN = getPoint(300, 44);

  function walkToRouteEnd(destination = INDOOR_PIN) {
    const walk = startWalk(STRAIGHT, destination);
    walk.sendFix([300, 0]);
    return walk;
  }

  it.each([
    [30, true],
    [31, false],
  ])(
    '%d m from the end, with the pin 44 m indoors, is %s',
    (distanceM, expected) => {
      const walk = startWalk(STRAIGHT, INDOOR_PIN);

      walk.sendFix([300 - distanceM, 0]);

      expect(walk.getState().isAtRouteEnd).toBe(expected);
    },
  );

  it.each([
    [30, 50, false],
    [31, 50, true],
    [15, 51, false],
    [16, 51, true],
  ])(
    'with the pin %d m past the end and an accuracy of %d m is %s',
    (gapM, accuracyM, expected) => {
      const walk = startWalk(STRAIGHT, getPoint(300 + gapM, 0));

      walk.sendFix([275, 0], accuracyM);

      expect(walk.getState().isAtRouteEnd).toBe(expected);
    },
  );

  it.each([
    [44, false],
    [45, true],
  ])(
    'after %d s near the end without the expected arrival is %s',
    (durationS, expected) => {
      const walk = startWalk(STRAIGHT, getPoint(320, 0));
      walk.sendFix([280, 0]);
      walk.advanceSeconds(durationS);

      walk.sendFix([280, 0]);

      expect(walk.getState().isAtRouteEnd).toBe(expected);
    },
  );

  it.each([
    [30, true],
    [31, false],
  ])(
    'after a good fix 60 m out and an inaccurate one %d m from the pin is %s',
    (distanceM, expected) => {
      const walk = startWalk(STRAIGHT);
      walk.sendFix([240, 0]);

      walk.sendFix([300 - distanceM, 0], 150);

      expect(walk.getState().isAtRouteEnd).toBe(expected);
    },
  );

  it('is false on an earlier leg that passes the end', () => {
    const walk = startWalk(HAIRPIN, getPoint(0, 52));

    walk.sendFix([10, 5]);

    expect(walk.getState().isAtRouteEnd).toBe(false);
  });

  it('is true after cutting across from an earlier leg towards the pin', () => {
    const walk = startWalk(HAIRPIN, getPoint(0, 90));

    [0, 15, 30, 45].forEach(eastM => walk.sendFix([0, eastM]));

    expect(walk.getState().isAtRouteEnd).toBe(true);
  });

  it('is false for an inaccurate fix at the end', () => {
    const walk = startWalk(STRAIGHT, INDOOR_PIN);

    walk.sendFix([300, 0], 101);

    expect(walk.getState().isAtRouteEnd).toBe(false);
  });

  it('is true after a relaunch between the end and the pin', () => {
    const walk = startWalk(STRAIGHT, getPoint(300, 120));

    walk.sendFix([300, 70], 65);

    expect(walk.getState().isAtRouteEnd).toBe(true);
  });

  it('is true on a one-point route that ends short of the pin', () => {
    const walk = startWalk([ORIGIN], getPoint(0, 44));

    walk.sendFix([0, 0]);

    expect(walk.getState().isAtRouteEnd).toBe(true);
  });

  it('stays true while the user walks on towards the pin', () => {
    const walk = walkToRouteEnd(getPoint(300, 150));

    walk.sendFix([320, 100]);

    expect(walk.getState().isAtRouteEnd).toBe(true);
  });

  it('prevents rerouting', () => {
    const walk = walkToRouteEnd(getPoint(300, 150));

    walk.sendFix([300, 100]);
    walk.advanceSeconds(60);

    expect(walk.requestTimesS).toEqual([]);
  });

  it.each([
    [100, 65],
    [900, 2800],
  ])(
    'stays true when the fix drifts %d m with an accuracy of %d m',
    (driftM, accuracyM) => {
      const walk = walkToRouteEnd();
      walk.advanceSeconds(60);

      walk.sendFix([300 - driftM, 0], accuracyM);

      expect(walk.getState().isAtRouteEnd).toBe(true);
    },
  );

  it.each([
    [49, true],
    [51, false],
  ])('after walking %d m directly away is %s', (distanceM, expected) => {
    const walk = walkToRouteEnd();

    walk.sendFix([300, -distanceM]);

    expect(walk.getState().isAtRouteEnd).toBe(expected);
  });

  it('allows rerouting again after the user walks away', () => {
    const walk = walkToRouteEnd();

    walk.sendFix([300, -80]);
    walk.advanceSeconds(10);

    expect(walk.requestTimesS).toEqual([10]);
  });

  it('is true again beyond the pin after an outlying fix', () => {
    const walk = walkToRouteEnd();
    walk.sendFix([100, 0]);

    walk.sendFix([300, 64], 65);

    expect(walk.getState().isAtRouteEnd).toBe(true);
  });

  it('stays true when a late reroute response arrives', () => {
    const walk = walkToRouteEnd();
    walk.sendFix([300, 64], 65);

    walk.receiveRoute([getPoint(250, -60), getPoint(300, 0)]);

    expect(walk.getState().isAtRouteEnd).toBe(true);
  });

  it('stays true on return from the background', () => {
    const walk = walkToRouteEnd();

    walk.resumeAfterSeconds(60);

    expect(walk.getState().isAtRouteEnd).toBe(true);
  });
});
