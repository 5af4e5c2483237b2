import {
  isCorrection,
  isDoubleTurn,
  isTurnImminent,
  type Instruction,
} from './instructions';

/** Keeps noise around the off-route threshold from repeating a correction. */
const MIN_CORRECTION_INTERVAL_MS = 20_000;

/** A step is cued as it starts and again as its turn becomes imminent. */
type CueId = `step ${number}` | `turn ${number}` | Instruction['action'];

/** A cue is one announcement of an instruction, with its haptic. */
export interface CueHistory {
  /** The cues on the current route since the user last went wrong. */
  cueIds: CueId[];
  correctedAtMs: number | null;
}

export const EMPTY_CUE_HISTORY: CueHistory = {
  cueIds: [],
  correctedAtMs: null,
};

export function isCueDue(
  { cueIds, correctedAtMs }: CueHistory,
  instruction: Instruction,
  nowMs: number,
): boolean {
  const isTooSoon =
    isCorrection(instruction) &&
    correctedAtMs !== null &&
    nowMs - correctedAtMs < MIN_CORRECTION_INTERVAL_MS;

  return !isTooSoon && getCueIds(instruction).some(id => !cueIds.includes(id));
}

export function recordCue(
  history: CueHistory,
  instruction: Instruction,
  nowMs: number,
): CueHistory {
  const cueIds = getCueIds(instruction);
  if (isCorrection(instruction)) {
    return { cueIds, correctedAtMs: nowMs };
  }

  const keptIds = history.cueIds.filter(
    id => id !== 'turn_around' && id !== 'return_to_route',
  );
  return { ...history, cueIds: [...keptIds, ...cueIds] };
}

/** Returns everything that a cue of `instruction` tells the user. */
function getCueIds(instruction: Instruction): CueId[] {
  const { action, stepIndex } = instruction;
  switch (action) {
    case 'locate':
    case 'turn_around':
    case 'return_to_route':
    case 'route_end':
      return [action];
    case 'depart':
    case 'approach':
      return [action, `step ${stepIndex}`];
    default:
      return isTurnImminent(instruction)
        ? getTurnCueIds(instruction)
        : [`step ${stepIndex}`];
  }
}

function getTurnCueIds(instruction: Instruction): CueId[] {
  const { stepIndex } = instruction;
  const stepIndexes = isDoubleTurn(instruction)
    ? [stepIndex, stepIndex + 1]
    : [stepIndex];

  return stepIndexes.flatMap((index): CueId[] => [
    `step ${index}`,
    `turn ${index}`,
  ]);
}
