import { useEffect, useState } from 'react';
import type { FailureMode } from '../../devApi';
import type { Simulator } from '../simulator/simulator';
import { SegmentedControl } from './SegmentedControl';

const FAILURE_OPTIONS = [
  { value: 'none', label: 'None' },
  { value: 'error', label: 'Error' },
  { value: 'timeout', label: 'Timeout' },
] as const;

/** The mode is server state, so it applies to every client of that server. */
export function ServiceFailureControl({ simulator }: { simulator: Simulator }) {
  const { devApi, logError, logEvent } = simulator;
  const [mode, setMode] = useState<FailureMode>('none');

  useEffect(() => {
    devApi.getFailureMode().then(setMode, logError);
  }, [devApi, logError]);

  async function changeMode(nextMode: FailureMode) {
    setMode(nextMode);
    try {
      await devApi.setFailureMode(nextMode);
      logEvent('Server', `Service failure: ${nextMode}`);
    } catch (error) {
      setMode(mode);
      logError(error);
    }
  }

  return (
    <SegmentedControl
      label="Service failure"
      options={FAILURE_OPTIONS}
      value={mode}
      onChange={nextMode => void changeMode(nextMode)}
    />
  );
}
