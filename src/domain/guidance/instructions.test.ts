import { ORIGIN, buildRoute, getPoint } from '../../../test/routeBuilders';
import { getInstruction, getTurnSide, isTurnImminent } from './instructions';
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

describe('getInstruction', () => {
  it("shows the next step's maneuver with the live distance to it", () => {
    expect(getInstruction(route, 40)).toEqual({
      stepIndex: 0,
      action: 'turn_left',
      distanceM: expect.closeTo(60),
      detail: 'Turn left onto Street 2',
      nextAction: 'turn_right',
    });
  });

  it('starts at the beginning of the route before any progress', () => {
    expect(getInstruction(route, null)).toEqual(getInstruction(route, 0));
  });

  it('still shows the turn, at 0 m, just past the corner', () => {
    expect(getInstruction(route, 102)).toMatchObject({
      action: 'turn_left',
      distanceM: 0,
    });
  });

  it('previews the destination after the last turn', () => {
    expect(getInstruction(route, 150).nextAction).toBe('destination');
  });

  it('leads to the destination on the last step', () => {
    expect(getInstruction(route, 230)).toEqual({
      stepIndex: 2,
      action: 'destination',
      distanceM: expect.closeTo(70),
      detail: null,
      nextAction: null,
    });
  });

  it('shows the maneuver of a step without text', () => {
    expect(
      getInstruction(overrideSecondStep({ instruction: '' }), 0),
    ).toMatchObject({ action: 'turn_left', detail: null });
  });

  it('continues, with the text, to a step without a maneuver', () => {
    expect(
      getInstruction(overrideSecondStep({ maneuver: undefined }), 0),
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

      expect(getInstruction(redactedRoute, 0).action).toBe(expectedAction);
    },
  );

  it('leads to the destination on a route without steps', () => {
    expect(
      getInstruction(measureRoute({ ...route, steps: [] }), 50),
    ).toMatchObject({
      stepIndex: 0,
      action: 'destination',
      distanceM: expect.closeTo(250),
    });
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
    expect(isTurnImminent(getInstruction(route, 100 - distanceM))).toBe(
      expected,
    );
  });

  it('is false for an action that is not a turn', () => {
    const straightRoute = overrideSecondStep({ maneuver: 'straight' });

    expect(isTurnImminent(getInstruction(straightRoute, 95))).toBe(false);
  });
});
