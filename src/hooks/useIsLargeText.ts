import { useServices } from './useServices';

const MAX_REGULAR_FONT_SCALE = 1.25;

export function useIsLargeText(): boolean {
  const { useFontScale } = useServices();
  return useFontScale() > MAX_REGULAR_FONT_SCALE;
}
