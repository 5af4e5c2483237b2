import type { ColorName } from '../theme/colors';
import { AppText } from './AppText';

/** Google requires this text, untranslated and on one line, wherever its data appears without its map. */
export function GoogleMapsAttribution({ color }: { color?: ColorName }) {
  return (
    <AppText variant="caption" color={color} numberOfLines={1} isCentered>
      Google Maps
    </AppText>
  );
}
