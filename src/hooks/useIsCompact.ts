import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { useServices } from './useServices';

const MIN_REGULAR_HEIGHT = 640;

/** Returns true if a small screen or large text leaves little vertical space. */
export function useIsCompact(): boolean {
  const { height } = useSafeAreaFrame();
  const { useFontScale } = useServices();
  return height / useFontScale() < MIN_REGULAR_HEIGHT;
}
