import { isCueDue, type CueHistory } from '../../domain/guidance/cues';
import {
  getTurnSide,
  isCorrection,
  isDoubleTurn,
  isTurnImminent,
  type Instruction,
} from '../../domain/guidance/instructions';
import type { HapticPattern } from '../../services/types';
import { playHaptic } from '../playHaptic';
import type { AppThunk } from '../types';
import { selectWalk } from './guidanceSelectors';
import { instructionCued } from './guidanceSlice';

/** No turn haptic follows these, so a user who relies on haptics must look. */
const ATTENTION_ACTIONS: Instruction['action'][] = [
  'approach',
  'route_end',
  'locate',
];

/** Has the current instruction announced and plays its haptic, unless that has been done. */
export function cueInstruction(): AppThunk {
  return (dispatch, getState) => {
    const nowMs = Date.now();
    const { cueHistory } = getState().guidance;
    const walk = selectWalk(getState());
    // After a pause, the first fix normally follows within seconds.
    const isResuming =
      walk?.instruction.action === 'locate' && !walk.isSignalWeak;
    if (!walk || isResuming || !isCueDue(cueHistory, walk.instruction, nowMs)) {
      return;
    }

    dispatch(instructionCued({ walk, nowMs }));
    const pattern = getHapticPattern(walk.instruction, cueHistory);
    if (pattern) {
      dispatch(playHaptic(pattern));
    }
  };
}

/** What one pattern cannot express gets 'attention', which asks for a look at the screen. */
function getHapticPattern(
  instruction: Instruction,
  { correctedAtMs }: CueHistory,
): HapticPattern | null {
  const { action } = instruction;
  if (isCorrection(instruction)) {
    return 'wrongWay';
  }
  if (isTurnImminent(instruction)) {
    return isDoubleTurn(instruction) ? 'attention' : getTurnSide(action);
  }

  const isRejoining = action === 'depart' && correctedAtMs !== null;
  return isRejoining || ATTENTION_ACTIONS.includes(action) ? 'attention' : null;
}
