import type { KeyValueStorage } from '../src/services/types';
import { createAppStore } from '../src/store/createAppStore';
import { startDraw } from '../src/store/draw/drawThunks';
import { launchApp } from '../src/store/launchApp';
import { selectLatestNotice } from '../src/store/noticeSlice';
import type { TestServices } from './testServices';
import { advanceTime } from './timers';

/** Launches the app without its screens. */
export async function launchStore(services: TestServices) {
  // A killed process writes nothing, even if its promises settle later.
  const storage: KeyValueStorage = { ...services.storage };
  const store = createAppStore({ ...services, storage });
  const disconnect = await store.dispatch(launchApp());
  await advanceTime();

  return {
    ...store,
    getNoticeKind: () => selectLatestNotice(store.getState())?.kind,
    async runDraw() {
      store.dispatch(startDraw());
      await advanceTime();
    },
    killProcess() {
      storage.setItem = () => Promise.resolve();
      storage.multiRemove = () => Promise.resolve();
      disconnect();
    },
  };
}

export async function launchStoreWithWalk(services: TestServices) {
  const store = await launchStore(services);
  await store.runDraw();
  return store;
}
