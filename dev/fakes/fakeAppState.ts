import { createEmitter } from './emitter';

export function createFakeAppState() {
  const changes = createEmitter<boolean>();

  return { watchForeground: changes.subscribe, setForeground: changes.emit };
}
