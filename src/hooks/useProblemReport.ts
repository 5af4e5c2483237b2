import { Platform } from 'react-native';
import { useExternalAction } from './useExternalAction';

/** Returns a press handler that shares the error log and the app's version. */
export function useProblemReport(): () => void {
  const runExternalAction = useExternalAction();

  return () =>
    runExternalAction(async ({ config, links, readErrorLog }) => {
      const versions = `Lunchward ${config.appVersion} (${Platform.OS} ${Platform.Version})`;
      await links.shareText(`${versions}\n${await readErrorLog()}`);
    });
}
