import { useEffect, useState } from 'react';

/** Counts down against the clock, so that time spent in the mail app counts too. */
export function useCountdown(initialDurationS: number) {
  const [endMs, setEndMs] = useState(
    () => Date.now() + initialDurationS * 1000,
  );
  const [remainingS, setRemainingS] = useState(initialDurationS);

  useEffect(() => {
    const interval = setInterval(
      () => setRemainingS(Math.max(0, Math.ceil((endMs - Date.now()) / 1000))),
      1000,
    );
    return () => clearInterval(interval);
  }, [endMs]);

  function restartCountdown(durationS: number) {
    setEndMs(Date.now() + durationS * 1000);
    setRemainingS(durationS);
  }

  return { remainingS, restartCountdown };
}
