import { STRAIGHT, startWalk } from '../../../test/guidanceDriver';
import { getPoint } from '../../../test/routeBuilders';

describe('the displayed fix', () => {
  it.each([
    [30, 5],
    [31, 2800],
  ])(
    'when an inaccurate fix comes %d s after a good one has an accuracy of %d m',
    (ageS, expectedAccuracyM) => {
      const walk = startWalk(STRAIGHT);
      walk.sendFix([50, 0], 5);
      walk.advanceSeconds(ageS);

      walk.sendFix([50, 200], 2800);

      expect(walk.getState().fix?.accuracyM).toBe(expectedAccuracyM);
    },
  );

  it('is an inaccurate fix when there is no other', () => {
    const walk = startWalk(STRAIGHT);

    walk.sendFix([50, 200], 2800);

    expect(walk.getState().fix).toMatchObject(getPoint(50, 200));
  });
});

describe('isSignalWeak', () => {
  it.each([
    [29, false],
    [30, true],
  ])('%d s after the latest fix is %s', (durationS, expected) => {
    const walk = startWalk(STRAIGHT);
    walk.advanceSeconds(20);
    walk.sendFix([50, 0]);

    walk.advanceSeconds(durationS);

    expect(walk.getState().isSignalWeak).toBe(expected);
  });

  it.each([
    [100, false],
    [101, true],
  ])('after a fix with an accuracy of %d m is %s', (accuracyM, expected) => {
    const walk = startWalk(STRAIGHT);
    walk.sendFix([50, 0]);

    walk.sendFix([50, 0], accuracyM);

    expect(walk.getState().isSignalWeak).toBe(expected);
  });

  it('is true when the first fix takes 30 s', () => {
    const walk = startWalk(STRAIGHT);

    walk.advanceSeconds(30);

    expect(walk.getState().isSignalWeak).toBe(true);
  });

  it('is false again after an accurate fix', () => {
    const walk = startWalk(STRAIGHT);
    walk.sendFix([50, 0], 2800);

    walk.sendFix([50, 0]);

    expect(walk.getState().isSignalWeak).toBe(false);
  });

  it('is false on return from the background', () => {
    const walk = startWalk(STRAIGHT);
    walk.sendFix([50, 0], 2800);

    walk.resumeAfterSeconds(600);

    expect(walk.getState().isSignalWeak).toBe(false);
  });
});
