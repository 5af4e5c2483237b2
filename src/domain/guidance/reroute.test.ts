import { STRAIGHT, startWalk } from '../../../test/guidanceDriver';
import { getPoint } from '../../../test/routeBuilders';

describe('rerouting', () => {
  it.each([
    [40, 0],
    [40.1, 1],
  ])(
    '%d m from a segment for 12 s makes %d requests',
    (eastM, expectedCount) => {
      const walk = startWalk(STRAIGHT);

      walk.sendFix([150, eastM]);
      walk.advanceSeconds(12);

      expect(walk.requestTimesS).toHaveLength(expectedCount);
    },
  );

  it.each([
    [100, 1],
    [101, 0],
    [2800, 0],
  ])(
    '200 m off route with an accuracy of %d m makes %d requests',
    (accuracyM, expectedCount) => {
      const walk = startWalk(STRAIGHT);

      walk.sendFix([150, 200], accuracyM);
      walk.advanceSeconds(12);

      expect(walk.requestTimesS).toHaveLength(expectedCount);
    },
  );

  it('is due 10 s after the first of several off-route fixes', () => {
    const walk = startWalk(STRAIGHT);

    for (const eastM of [60, 65, 70]) {
      walk.sendFix([150, eastM]);
      walk.advanceSeconds(4);
    }

    expect(walk.requestTimesS).toEqual([10]);
  });

  it('is not due after 9 s off route, 1 s on it and 9 s off', () => {
    const walk = startWalk(STRAIGHT);

    walk.sendFix([150, 60]);
    walk.advanceSeconds(9);
    walk.sendFix([150, 30]);
    walk.advanceSeconds(1);
    walk.sendFix([150, 60]);
    walk.advanceSeconds(9);

    expect(walk.requestTimesS).toEqual([]);
  });

  it('is not due after one stray fix that only inaccurate fixes follow', () => {
    const walk = startWalk(STRAIGHT);
    walk.sendFix([150, 70]);

    walk.walkThrough(
      [
        [150, 0],
        [220, 0],
      ],
      { accuracyM: 150 },
    );

    expect(walk.requestTimesS).toEqual([]);
  });

  it('is not postponed by an inaccurate fix between two off-route fixes', () => {
    const walk = startWalk(STRAIGHT);
    walk.sendFix([150, 60]);
    walk.sendFix([150, 0], 500);
    walk.advanceSeconds(10);

    walk.sendFix([150, 60]);

    expect(walk.requestTimesS).toEqual([10]);
  });

  it('asks again after "no route" only once the user has moved', () => {
    const walk = startWalk(STRAIGHT);
    walk.sendFix([150, 60]);
    walk.advanceSeconds(10);
    walk.receiveStatus('noRoute');
    walk.advanceSeconds(600);

    walk.sendFix([150, 80]);

    expect(walk.requestTimesS).toEqual([10, 610]);
  });

  it('retries a failed request every 20 s', () => {
    const walk = startWalk(STRAIGHT);

    walk.sendFix([150, 60]);
    walk.advanceSeconds(60);

    expect(walk.requestTimesS).toEqual([10, 30, 50]);
  });

  it('does not retry from an inaccurate position', () => {
    const walk = startWalk(STRAIGHT);
    walk.sendFix([150, 60]);
    walk.advanceSeconds(31);

    walk.sendFix([900, 900], 2800);
    walk.advanceSeconds(60);

    expect(walk.requestTimesS).toEqual([10, 30]);
  });

  it('stops once the new route passes the user', () => {
    const walk = startWalk(STRAIGHT);
    walk.sendFix([150, 60]);
    walk.advanceSeconds(10);
    walk.sendFix([175, 60]);

    walk.receiveRoute([getPoint(150, 60), getPoint(300, 0)]);
    walk.advanceSeconds(120);

    expect(walk.requestTimesS).toEqual([10]);
  });

  it.each([
    { movementM: 0, accuracyM: 5, expectedTimesS: [10] },
    { movementM: 19.9, accuracyM: 5, expectedTimesS: [10] },
    { movementM: 20, accuracyM: 5, expectedTimesS: [10, 130] },
    { movementM: 64, accuracyM: 65, expectedTimesS: [10] },
    { movementM: 65, accuracyM: 65, expectedTimesS: [10, 130] },
  ])(
    'off every route, requests at $expectedTimesS s after moving $movementM m with an accuracy of $accuracyM m',
    ({ movementM, accuracyM, expectedTimesS }) => {
      const walk = startWalk(STRAIGHT);
      walk.sendFix([150, 60]);
      walk.advanceSeconds(10);
      walk.receiveRoute(STRAIGHT);
      walk.advanceSeconds(120);

      walk.sendFix([150 + movementM, 60], accuracyM);

      expect(walk.requestTimesS).toEqual(expectedTimesS);
    },
  );

  it('does not count time in the background as time off route', () => {
    const walk = startWalk(STRAIGHT);
    walk.sendFix([150, 60]);

    walk.resumeAfterSeconds(100);
    walk.sendFix([150, 60]);
    walk.advanceSeconds(12);

    expect(walk.requestTimesS).toEqual([110]);
  });
});
