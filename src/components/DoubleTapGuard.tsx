import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../hooks/useStore';
import { selectDrawStatus } from '../store/draw/drawSelectors';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Briefly absorbs touches when the draw's status changes. The change replaces the
 * pressed button, and the second tap of a double tap would press what replaced it.
 */
export function DoubleTapGuard() {
  const status = useAppSelector(selectDrawStatus);
  const [settledStatus, setSettledStatus] = useState<string | null>(status);
  if (settledStatus !== null && settledStatus !== status) {
    setSettledStatus(null);
  }

  useEffect(() => {
    const timeout = setTimeout(
      () => setSettledStatus(status),
      DOUBLE_TAP_INTERVAL_MS,
    );
    return () => clearTimeout(timeout);
  }, [status]);

  return (
    settledStatus === null && (
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    )
  );
}
