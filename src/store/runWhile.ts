import type { Unsubscribe } from '../services/types';
import type { AppThunk, RootState, StartListening } from './types';

/**
 * Starts a task when `selectInput` returns a value other than null, and stops it
 * as soon as that value changes.
 */
export function runWhile<Input>(
  startListening: StartListening,
  selectInput: (state: RootState) => Input | null,
  startTask: (input: Input) => AppThunk<Unsubscribe>,
): void {
  let stopTask: Unsubscribe | undefined;

  startListening({
    predicate: (_action, state, previousState) =>
      selectInput(state) !== selectInput(previousState),
    effect: (_action, store) => {
      stopTask?.();
      const input = selectInput(store.getState());
      stopTask = input === null ? undefined : store.dispatch(startTask(input));
    },
  });
}
