import type { NetworkService } from '../../src/services/types';
import { createEmitter } from './emitter';

export function createFakeNetwork() {
  const changes = createEmitter<boolean>();
  let isOffline = false;

  const service: NetworkService = {
    watchOffline(listener) {
      listener(isOffline);
      return changes.subscribe(listener);
    },
  };

  return {
    ...service,
    setOffline(value: boolean) {
      isOffline = value;
      changes.emit(isOffline);
    },
  };
}
