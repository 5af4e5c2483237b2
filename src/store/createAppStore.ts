import { configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import type { AppServices } from '../services/types';
import { addPurchaseRetryListener } from './account/purchaseRetryListener';
import { addDrawListener } from './draw/drawListener';
import { addGuidanceListener } from './guidance/guidanceListener';
import { rootReducer } from './rootReducer';
import type { AppDispatch, RootState } from './types';

export function createAppStore(services: AppServices) {
  const listeners = createListenerMiddleware<
    RootState,
    AppDispatch,
    AppServices
  >({
    extra: services,
    onError: error => services.reportError(error, 'runListener'),
  });
  addDrawListener(listeners.startListening);
  addGuidanceListener(listeners.startListening);
  addPurchaseRetryListener(listeners.startListening);

  return configureStore({
    reducer: rootReducer,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // These development checks would traverse the whole history on every location fix.
        immutableCheck: false,
        serializableCheck: false,
      }).prepend(listeners.middleware),
  });
}

export type AppStore = ReturnType<typeof createAppStore>;
