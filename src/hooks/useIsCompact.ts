import { useWindowDimensions } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_HEIGHT = 640;

/** Returns true if a small screen or large text leaves little vertical space. */
export function useIsCompact(): boolean {
  const { height } = useSafeAreaFrame();
  const { fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
