import { useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../../src/services/types';
import { createEmitter } from '../fakes/emitter';

export interface Observable<State> {
  getState: () => State;
  /** Merges `changes` into the state and notifies the subscribers. */
  setState: (changes: Partial<State>) => void;
  subscribe: (listener: (state: State) => void) => Unsubscribe;
}

export function createObservable<State>(
  initialState: State,
): Observable<State> {
  const updates = createEmitter<State>();
  let state = initialState;

  return {
    getState: () => state,
    setState(changes) {
      state = { ...state, ...changes };
      updates.emit(state);
    },
    subscribe: updates.subscribe,
  };
}

export function useObservable<State>(observable: Observable<State>): State {
  return useSyncExternalStore(observable.subscribe, observable.getState);
}
