import { ORIGIN, buildRoute, getPoint } from '../../../test/routeBuilders';
import {
  getDepartInstruction,
  getStepInstruction,
  getTurnSide,
  isDoubleTurn,
  isTurnImminent,
} from './instructions';
import type { RouteStep } from './route';
import { measureRoute } from './measuredRoute';

const route = measureRoute(
  buildRoute([
    ORIGIN,
    getPoint(100, 0),
    getPoint(100, -100),
    getPoint(200, -100),
  ]),
);

function overrideSecondStep(overrides: Partial<RouteStep>) {
  const steps = route.steps.map((step, index) =>
    index === 1 ? { ...step, ...overrides } : step,
  );

  return measureRoute({ ...route, steps });
}

describe('getStepInstruction', () => {
  it("shows the next step's maneuver with the live distance to it", () => {
    expect(getStepInstruction(route, 40)).toEqual({
      stepIndex: 0,
      action: 'turn_left',
      distanceM: expect.closeTo(60),
      detail: 'onto Street 2',
      stairs: null,
      next: { action: 'turn_right', distanceM: expect.closeTo(100) },
    });
  });

  it('still shows the turn, at 0 m, just past the corner', () => {
    expect(getStepInstruction(route, 102)).toMatchObject({
      action: 'turn_left',
      distanceM: 0,
    });
  });

  it('previews the destination after the last turn', () => {
    expect(getStepInstruction(route, 150).next?.action).toBe('destination');
  });

  it('leads to the destination on the last step', () => {
    expect(getStepInstruction(route, 230)).toEqual({
      stepIndex: 2,
      action: 'destination',
      distanceM: expect.closeTo(70),
      detail: null,
      stairs: null,
      next: null,
    });
  });

  it('shows the maneuver of a step without text', () => {
    expect(
      getStepInstruction(overrideSecondStep({ instruction: '' }), 0),
    ).toMatchObject({ action: 'turn_left', detail: null });
  });

  it('continues, with the text, to a step without a maneuver', () => {
    expect(
      getStepInstruction(overrideSecondStep({ maneuver: undefined }), 0),
    ).toMatchObject({ action: 'continue', detail: 'Turn left onto Street 2' });
  });

  it.each([
    ['turn_left', 'turn_left'],
    [undefined, 'destination'],
  ] as const)(
    'shows a redacted step whose maneuver is %s as %s',
    (maneuver, expectedAction) => {
      const redactedRoute = overrideSecondStep({
        maneuver,
        instruction: '',
        isRedacted: true,
      });

      expect(getStepInstruction(redactedRoute, 0).action).toBe(expectedAction);
    },
  );

  it.each([
    [50, 'after'],
    [150, 'before'],
    [250, null],
  ])(
    'at %d m, places the stairs of the second step %s the action',
    (progressM, expected) => {
      const routeWithStairs = overrideSecondStep({ hasStairs: true });

      expect(getStepInstruction(routeWithStairs, progressM).stairs).toBe(
        expected,
      );
    },
  );

  it('leads to the destination on a route without steps', () => {
    expect(
      getStepInstruction(measureRoute({ ...route, steps: [] }), 50),
    ).toMatchObject({
      stepIndex: 0,
      action: 'destination',
      distanceM: expect.closeTo(250),
    });
  });
});

describe('getDepartInstruction', () => {
  it('names the street and the first turn', () => {
    expect(getDepartInstruction(route, 0, 10)).toMatchObject({
      action: 'depart',
      detail: 'Street 1',
      next: { action: 'turn_left', distanceM: expect.closeTo(90) },
    });
  });

  it('skips a turn 3 m from where the user joins the route', () => {
    expect(getDepartInstruction(route, 97, 97)).toMatchObject({
      detail: 'Street 2',
      next: { action: 'turn_right' },
    });
  });
});

describe('isDoubleTurn', () => {
  it.each([
    [10, true],
    [11, false],
  ])('for turns %d m apart is %s', (gapM, expected) => {
    const jog = buildRoute([
      ORIGIN,
      getPoint(100, 0),
      getPoint(100, gapM),
      getPoint(200, gapM),
    ]);

    expect(isDoubleTurn(getStepInstruction(measureRoute(jog), 50))).toBe(
      expected,
    );
  });
});

describe('getTurnSide', () => {
  it.each([
    ['turn_left', 'left'],
    ['uturn_left', 'left'],
    ['slight_right', 'right'],
    ['roundabout_right', 'right'],
    ['straight', null],
    ['continue', null],
    ['destination', null],
  ] as const)('of %s is %s', (action, expectedSide) => {
    expect(getTurnSide(action)).toBe(expectedSide);
  });
});

describe('isTurnImminent', () => {
  it.each([
    [31, false],
    [30, true],
    [0, true],
  ])('%d m before a turn is %s', (distanceM, expected) => {
    expect(isTurnImminent(getStepInstruction(route, 100 - distanceM))).toBe(
      expected,
    );
  });

  it('is false for an action that is not a turn', () => {
    const straightRoute = overrideSecondStep({ maneuver: 'straight' });

    expect(isTurnImminent(getStepInstruction(straightRoute, 95))).toBe(false);
  });
});
