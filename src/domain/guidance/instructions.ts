import { isWithinLimit } from '../geo/geo';
import { getStepIndex, type MeasuredRoute } from './measuredRoute';
import { findStreetName, removeTurnPrefix } from './providerText';
import type { Maneuver, RouteStep } from './route';
import { LOOK_AHEAD_M } from './routeBearing';

/** Over 20 s of walking, so that even sparse fixes include one this near. */
const IMMINENT_DISTANCE_M = 30;

/** GPS cannot tell two maneuvers this close apart, so they are given together. */
const MAX_MERGED_GAP_M = 10;

/** What happens where one step ends and the next starts. */
type StepAction = Exclude<Maneuver, 'depart'> | 'continue' | 'destination';

/** What the user does right away, whatever the step. */
type ImmediateAction =
  | 'depart'
  | 'turn_around'
  | 'return_to_route'
  | 'approach'
  | 'route_end'
  | 'locate';

export type InstructionAction = StepAction | ImmediateAction;

export interface Instruction {
  /** The step that the user is on. A `StepAction` happens at its end. */
  stepIndex: number;
  action: InstructionAction;
  /** Distance to a `StepAction`, back to the route, or from the route's end to the place. */
  distanceM: number;
  /** The provider's text for a `StepAction`; the street for 'depart'. */
  detail: string | null;
  /** Whether there are stairs before or after the end of the step. */
  stairs: 'before' | 'after' | null;
  /** The action after `action`, with the distance between the two. */
  next: { action: StepAction; distanceM: number } | null;
}

export function createInstruction(
  action: ImmediateAction,
  stepIndex: number,
  distanceM = 0,
): Instruction {
  return {
    stepIndex,
    action,
    distanceM,
    detail: null,
    stairs: null,
    next: null,
  };
}

export function getStepInstruction(
  route: MeasuredRoute,
  progressM: number,
): Instruction {
  const stepIndex = getStepIndex(route, progressM);
  const { action, alongM } = getStepEnd(route, stepIndex);
  const next = getStepEnd(route, stepIndex + 1);
  const isLastAction =
    action === 'destination' && next.action === 'destination';
  const text = route.steps[stepIndex + 1]?.instruction ?? '';

  return {
    stepIndex,
    action,
    distanceM: Math.max(0, alongM - progressM),
    detail: (getTurnSide(action) ? removeTurnPrefix(text) : text) || null,
    stairs: findStairs(route, stepIndex),
    next: isLastAction
      ? null
      : { action: next.action, distanceM: next.alongM - alongM },
  };
}

/** Returns the first instruction for a user who joined `route` at `joinedAtM`. */
export function getDepartInstruction(
  route: MeasuredRoute,
  joinedAtM: number,
  progressM: number,
): Instruction {
  // The route bearing already points past a maneuver this near to the start.
  const skippedStepCount = route.stepEndsM
    .slice(0, -1)
    .filter(endM => endM <= joinedAtM + LOOK_AHEAD_M / 2).length;
  const stepIndex = Math.max(skippedStepCount, getStepIndex(route, progressM));
  const step = route.steps[stepIndex];
  const { action, alongM } = getStepEnd(route, stepIndex);

  return {
    ...createInstruction('depart', stepIndex),
    detail: findStreetName(step?.instruction ?? ''),
    stairs: step?.hasStairs ? 'before' : null,
    next: { action, distanceM: Math.max(0, alongM - progressM) },
  };
}

export function getTurnSide(
  action: InstructionAction,
): 'left' | 'right' | null {
  if (action.endsWith('_left')) {
    return 'left';
  }
  return action.endsWith('_right') ? 'right' : null;
}

export function isTurnImminent({ action, distanceM }: Instruction): boolean {
  return (
    getTurnSide(action) !== null &&
    isWithinLimit(distanceM, IMMINENT_DISTANCE_M)
  );
}

/** Returns true if a second turn follows the instruction's within a few metres. */
export function isDoubleTurn({ action, next }: Instruction): boolean {
  return (
    next !== null &&
    getTurnSide(action) !== null &&
    getTurnSide(next.action) !== null &&
    isWithinLimit(next.distanceM, MAX_MERGED_GAP_M)
  );
}

/** Returns true if the user has gone wrong. */
export function isCorrection({ action }: Instruction): boolean {
  return action === 'turn_around' || action === 'return_to_route';
}

function getStepEnd(route: MeasuredRoute, stepIndex: number) {
  // A step's maneuver applies at its start, so the next step has it.
  const nextStep = route.steps[stepIndex + 1];

  return {
    action: getAction(nextStep),
    alongM: (nextStep && route.stepEndsM[stepIndex]) ?? route.lengthM,
  };
}

/** Returns the action at the start of `step`, which is undefined past the last. */
function getAction(step: RouteStep | undefined): StepAction {
  if (step === undefined) {
    return 'destination';
  }
  if (step.maneuver === undefined || step.maneuver === 'depart') {
    return step.isRedacted ? 'destination' : 'continue';
  }
  return step.maneuver;
}

function findStairs(
  { steps }: MeasuredRoute,
  stepIndex: number,
): Instruction['stairs'] {
  if (steps[stepIndex]?.hasStairs) {
    return 'before';
  }
  return steps[stepIndex + 1]?.hasStairs ? 'after' : null;
}
