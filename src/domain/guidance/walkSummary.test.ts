import { CORNER, STRAIGHT, startWalk } from '../../../test/guidanceDriver';
import { ORIGIN, getPoint } from '../../../test/routeBuilders';

describe('depart', () => {
  it.each([
    [14, 'depart'],
    [16, 'turn_right'],
  ])('after %d m along the route, the action is %s', (northM, expected) => {
    const walk = startWalk(CORNER);

    walk.walkThrough([
      [0, 0],
      [northM, 0],
    ]);

    expect(walk.getInstruction().action).toBe(expected);
  });

  it('leads to a new route that starts 60 m away', () => {
    const walk = startWalk(CORNER);
    walk.sendFix([12, -60]);

    walk.receiveRoute(CORNER);
    walk.advanceSeconds(5);

    expect(walk.getSummary()).toMatchObject({
      instruction: { action: 'depart' },
      routeBearingDeg: expect.closeTo(90, -1),
    });
  });

  it('replaces the turn for a user who comes back to a missed corner', () => {
    const walk = startWalk(CORNER);

    walk.walkThrough([
      [60, 0],
      [135, 0],
      [104, 0],
    ]);

    expect(walk.getSummary()).toMatchObject({
      instruction: { action: 'depart', next: { action: 'destination' } },
      routeBearingDeg: expect.closeTo(90, 0),
    });
  });
});

describe('turn_around', () => {
  it.each([
    [15, 'destination'],
    [22, 'turn_around'],
  ])('after %d m backwards, the action is %s', (distanceM, expected) => {
    const walk = startWalk(STRAIGHT);

    walk.walkThrough([
      [50, 0],
      [100, 0],
      [100 - distanceM, 0],
    ]);

    expect(walk.getInstruction().action).toBe(expected);
  });

  it('ends after 10 m forwards', () => {
    const walk = startWalk(STRAIGHT);

    walk.walkThrough([
      [50, 0],
      [100, 0],
      [70, 0],
      [80, 0],
    ]);

    expect(walk.getInstruction().action).toBe('destination');
  });

  it.each([
    ['stands', { speedMps: 0 }],
    ['walks forwards', { speedMps: 1.3, courseDeg: 0 }],
  ])('is not caused by drift while the user %s', (_title, motion) => {
    const walk = startWalk(STRAIGHT);

    walk.walkThrough(
      [
        [50, 0],
        [100, 0],
        [70, 0],
      ],
      motion,
    );

    expect(walk.getInstruction().action).toBe('destination');
  });
});

describe('return_to_route', () => {
  it.each([
    [24, 5, 'turn_right'],
    [31, 5, 'return_to_route'],
    [39, 20, 'turn_right'],
  ])(
    '%d m past a turn with an accuracy of %d m, the action is %s',
    (distanceM, accuracyM, expected) => {
      const walk = startWalk(CORNER);

      walk.walkThrough(
        [
          [60, 0],
          [100 + distanceM, 0],
        ],
        { accuracyM },
      );

      expect(walk.getInstruction().action).toBe(expected);
    },
  );

  it('is not caused by one stray fix', () => {
    const walk = startWalk(CORNER);
    walk.walkThrough([
      [0, 0],
      [30, 0],
    ]);

    walk.sendFix([30, -70]);

    expect(walk.getInstruction().action).toBe('turn_right');
  });

  it('leads back along a diagonal street, not across the block', () => {
    const walk = startWalk(STRAIGHT);

    walk.walkThrough([
      [50, 0],
      [100, 0],
      [160, 60],
    ]);

    expect(walk.getSummary().routeBearingDeg).toBeCloseTo(230, -1);
  });

  it('leads to the nearest point from far along a parallel street', () => {
    const walk = startWalk(STRAIGHT);

    walk.walkThrough([
      [0, 0],
      [0, 50],
      [150, 50],
    ]);

    expect(walk.getSummary()).toMatchObject({
      instruction: { distanceM: expect.closeTo(50, 0) },
      routeBearingDeg: expect.closeTo(270, 0),
    });
  });

  it('follows a relaunch off the route', () => {
    const walk = startWalk(STRAIGHT);

    walk.sendFix([150, 200]);
    walk.advanceSeconds(3);

    expect(walk.getInstruction().action).toBe('return_to_route');
  });

  it('ends when the user stands on the route', () => {
    const walk = startWalk(STRAIGHT);
    walk.walkThrough([
      [50, 0],
      [50, 35],
    ]);

    walk.sendFix([50, 0]);
    walk.advanceSeconds(3);

    expect(walk.getInstruction().action).toBe('depart');
  });
});

describe('locate', () => {
  it('replaces the turn after 30 s of inaccurate fixes', () => {
    const walk = startWalk(CORNER);
    walk.sendFix([50, 0]);
    walk.advanceSeconds(31);

    walk.sendFix([90, 0], 500);

    expect(walk.getInstruction().action).toBe('locate');
  });

  it.each([
    [30, 'depart'],
    [31, 'locate'],
  ])(
    'after %d s in the background, the action is %s',
    (durationS, expected) => {
      const walk = startWalk(CORNER);
      walk.sendFix([0, 0]);

      walk.resumeAfterSeconds(durationS);

      expect(walk.getInstruction().action).toBe(expected);
    },
  );
});

describe('routeBearingDeg', () => {
  it.each([
    ['follows the street', [50, 0], 0],
    ['ignores drift', [50, 9], 0],
    ['swings before a corner', [94, 0], 45],
    ['points down the next street at the corner', [100, 0], 90],
  ])('%s', (_title, offset, expectedDeg) => {
    const walk = startWalk(CORNER);

    walk.sendFix(offset);

    expect(walk.getSummary().routeBearingDeg).toBeCloseTo(expectedDeg, 0);
  });
});

describe('isLastStretch', () => {
  it.each([
    [81, false],
    [79, true],
  ])('with %d m left is %s', (remainingM, expected) => {
    const walk = startWalk(STRAIGHT);

    walk.walkThrough([
      [190, 0],
      [300 - remainingM, 0],
    ]);

    expect(walk.getSummary().isLastStretch).toBe(expected);
  });

  it('stays true when a fix falls back', () => {
    const walk = startWalk(STRAIGHT);
    walk.walkThrough([
      [190, 0],
      [221, 0],
    ]);

    walk.sendFix([205, 0]);

    expect(walk.getSummary().isLastStretch).toBe(true);
  });

  it('keeps a remaining turn as the instruction', () => {
    const walk = startWalk([ORIGIN, getPoint(100, 0), getPoint(100, 50)]);

    walk.walkThrough([
      [50, 0],
      [80, 0],
    ]);

    expect(walk.getSummary()).toMatchObject({
      isLastStretch: true,
      instruction: { action: 'turn_right' },
    });
  });
});
