import type { AppServices } from '../services/types';
import { noticeRaised } from '../store/noticeSlice';
import { useServices } from './useServices';
import { useAppDispatch } from './useStore';

/** Returns a function that runs an action which opens another app, and reports its failure. */
export function useExternalAction() {
  const services = useServices();
  const dispatch = useAppDispatch();

  return (action: (services: AppServices) => Promise<void>) => {
    action(services).catch(error => {
      services.reportError(error, 'openExternalApp');
      dispatch(noticeRaised({ kind: 'openFailed' }));
    });
  };
}
