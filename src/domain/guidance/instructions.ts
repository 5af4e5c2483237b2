import { isWithinLimit } from '../geo/geo';
import type { Maneuver, RouteStep } from './route';
import { getStepIndex, type MeasuredRoute } from './measuredRoute';

/** Over 20 s of walking, so that even sparse fixes include one this near. */
const IMMINENT_TURN_DISTANCE_M = 30;

export type InstructionAction = Maneuver | 'continue' | 'destination';

export interface Instruction {
  /** The step that the user is on. `action` happens at its end. */
  stepIndex: number;
  action: InstructionAction;
  /** Distance along the route to `action`. */
  distanceM: number;
  /** The provider's text for `action`. */
  detail: string | null;
  /** The action after `action`; null if there is none. */
  nextAction: InstructionAction | null;
}

export function getInstruction(
  route: MeasuredRoute,
  progressM: number | null,
): Instruction {
  const alongM = progressM ?? 0;
  const stepIndex = getStepIndex(route, alongM);
  // A step's maneuver and text apply at its start, so the next step has them.
  const upcomingStep = route.steps[stepIndex + 1];
  const actionAtM =
    (upcomingStep && route.stepEndsM[stepIndex]) ?? route.lengthM;
  const action = getAction(upcomingStep);
  const nextAction = getAction(route.steps[stepIndex + 2]);
  const isLastAction = action === 'destination' && nextAction === 'destination';

  return {
    stepIndex,
    action,
    distanceM: Math.max(0, actionAtM - alongM),
    detail: upcomingStep?.instruction || null,
    nextAction: isLastAction ? null : nextAction,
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
    isWithinLimit(distanceM, IMMINENT_TURN_DISTANCE_M)
  );
}

/** Returns the action at the start of `step`, which is undefined past the last. */
function getAction(step: RouteStep | undefined): InstructionAction {
  if (step === undefined) {
    return 'destination';
  }
  return step.maneuver ?? (step.isRedacted ? 'destination' : 'continue');
}
