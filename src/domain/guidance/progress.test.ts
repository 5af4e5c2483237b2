import fc from 'fast-check';
import {
  CORNER,
  HAIRPIN,
  STRAIGHT,
  startWalk,
} from '../../../test/guidanceDriver';
import { ORIGIN, getPoint } from '../../../test/routeBuilders';
import { isTurnImminent } from './instructions';

fc.configureGlobal({ seed: 1, numRuns: 50 });

/** The fourth step crosses the first, 100 m north of the origin. */
const LOOP = [
  ORIGIN,
  getPoint(200, 0),
  getPoint(200, 100),
  getPoint(100, 100),
  getPoint(100, -200),
];

describe('progress', () => {
  it('is null until a fix is on the route', () => {
    const walk = startWalk(STRAIGHT);

    walk.sendFix([50, 60]);

    expect(walk.getState().progressM).toBeNull();
  });

  it('starts on the first leg of a hairpin although the last is nearer', () => {
    const walk = startWalk(HAIRPIN);

    walk.sendFix([20, 5]);

    expect(walk.getInstruction().stepIndex).toBe(0);
  });

  it('starts on the fourth step after a relaunch there', () => {
    const walk = startWalk(LOOP);

    walk.sendFix([100, -20]);

    expect(walk.getInstruction().stepIndex).toBe(3);
  });

  it('stays on the first leg of a hairpin although the last is nearer', () => {
    const walk = startWalk(HAIRPIN);
    walk.sendFix([0, 0]);

    walk.sendFix([20, 5]);

    expect(walk.getInstruction().stepIndex).toBe(0);
  });

  it('stays on the last leg of a hairpin although the first is nearer', () => {
    const walk = startWalk(HAIRPIN);
    walk.sendFix([100, 4]);
    walk.sendFix([90, 8]);

    walk.sendFix([60, 2]);

    expect(walk.getInstruction().stepIndex).toBe(2);
  });

  it('moves to the last leg of a hairpin once the user walks along it', () => {
    const walk = startWalk(HAIRPIN);
    walk.sendFix([60, 0]);

    walk.walkThrough([
      [60, 8],
      [30, 8],
    ]);

    expect(walk.getState().progressM).toBeCloseTo(178);
  });

  it('takes the leg of a hairpin that agrees with the course', () => {
    const walk = startWalk(HAIRPIN);
    walk.sendFix([92, 0]);

    walk.sendFix([90, 0], 5, { courseDeg: 180, speedMps: 1.3 });

    expect(walk.getInstruction().stepIndex).toBe(2);
  });

  it('is in the bend of a hairpin while the course runs across its legs', () => {
    const walk = startWalk(HAIRPIN);
    walk.sendFix([90, 0]);

    walk.sendFix([92, 0], 5, { courseDeg: 90, speedMps: 1.3 });

    expect(walk.getState().progressM).toBeCloseTo(104);
  });

  it('still shows a turn 25 m ahead from the opposite pavement', () => {
    const walk = startWalk(CORNER);
    walk.sendFix([55, 30]);

    walk.sendFix([75, 30]);

    expect(walk.getInstruction()).toMatchObject({
      action: 'turn_right',
      distanceM: expect.closeTo(25),
    });
  });

  it('still shows a turn that the user has overshot', () => {
    const walk = startWalk(CORNER);
    walk.sendFix([80, 0]);

    walk.sendFix([120, 0]);

    expect(walk.getInstruction().action).toBe('turn_right');
  });

  it('follows a shortcut from the first step to the fourth', () => {
    const walk = startWalk(LOOP);
    walk.sendFix([50, 0]);

    walk.sendFix([100, -50], 40);

    expect(walk.getInstruction().stepIndex).toBe(3);
  });

  it('stays on the current step where the route crosses itself', () => {
    const walk = startWalk(LOOP);
    walk.sendFix([90, 10]);

    walk.sendFix([100, 10]);

    expect(walk.getInstruction().stepIndex).toBe(0);
  });

  it('decreases when the user walks backwards', () => {
    const walk = startWalk(STRAIGHT);
    walk.sendFix([100, 0]);

    walk.sendFix([90, 0]);

    expect(walk.getState().progressM).toBeCloseTo(90);
  });

  it('stays on its step for one fix 30 m back, before the turn', () => {
    const walk = startWalk(CORNER);
    walk.sendFix([100, 10]);

    walk.sendFix([80, 0]);

    expect(walk.getInstruction().stepIndex).toBe(1);
  });

  it('returns to an earlier step when the user walks back across a turn', () => {
    const walk = startWalk(CORNER);

    walk.walkThrough([
      [100, 10],
      [100, 0],
      [80, 0],
    ]);

    expect(walk.getInstruction().stepIndex).toBe(0);
  });

  it('ignores an inaccurate fix', () => {
    const walk = startWalk(STRAIGHT);
    walk.sendFix([50, 0]);
    walk.advanceSeconds(60);

    walk.sendFix([200, 0], 101);

    expect(walk.getState().progressM).toBeCloseTo(50);
  });

  it('restarts from the current fix on a new route', () => {
    const walk = startWalk(STRAIGHT);
    walk.sendFix([100, 0]);
    walk.sendFix([100, 60]);

    walk.receiveRoute([getPoint(90, 60), getPoint(300, 60), getPoint(300, 0)]);

    expect(walk.getState().progressM).toBeCloseTo(10);
  });

  it('makes every turn imminent, in order, for any fix spacing and bias', () => {
    const biasArbitrary = fc.integer({ min: -8, max: 8 });
    const getLegM = (alongM: number, startM: number, lengthM: number) =>
      Math.min(lengthM, Math.max(0, alongM - startM));

    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 13 }),
        biasArbitrary,
        biasArbitrary,
        (spacingM, northBiasM, eastBiasM) => {
          const walk = startWalk(LOOP);
          const imminentIndexes = new Set<number>();

          for (let alongM = 0; alongM <= 700; alongM += spacingM) {
            const northM = getLegM(alongM, 0, 200) - getLegM(alongM, 300, 100);
            const eastM = getLegM(alongM, 200, 100) - getLegM(alongM, 400, 300);
            walk.sendFix([northM + northBiasM, eastM + eastBiasM]);
            if (isTurnImminent(walk.getInstruction())) {
              imminentIndexes.add(walk.getInstruction().stepIndex);
            }
          }

          expect([...imminentIndexes]).toEqual([0, 1, 2]);
        },
      ),
    );
  });

  it('yields a finite distance for any fixes on any route, even of one point', () => {
    const distanceArbitrary = fc.constantFrom(0, 8, 30, 100);
    const offsetsArbitrary = fc.array(
      fc.tuple(distanceArbitrary, distanceArbitrary),
      { minLength: 1, maxLength: 6 },
    );

    fc.assert(
      fc.property(
        offsetsArbitrary,
        offsetsArbitrary,
        (routeOffsets, fixOffsets) => {
          const walk = startWalk(
            routeOffsets.map(offset => getPoint(...offset)),
          );

          for (const offset of fixOffsets) {
            walk.sendFix(offset);
            expect(Number.isFinite(walk.getInstruction().distanceM)).toBe(true);
          }
        },
      ),
    );
  });
});
