import { StyleSheet } from 'react-native';
import { typography } from '../theme/tokens';
import { AppText } from './AppText';

const MAX_FONT_SIZE = 16;

/**
 * Google requires this text wherever its data appears: always visible, untranslated,
 * on one line, at 12 to 16 pt and in one of its colors.
 */
export function GoogleMapsAttribution({
  isOnDark = false,
}: {
  isOnDark?: boolean;
}) {
  return (
    <AppText
      variant="caption"
      color={isOnDark ? 'onAccent' : 'attribution'}
      maxFontSizeMultiplier={MAX_FONT_SIZE / typography.caption.fontSize}
      numberOfLines={1}
      isCentered
      style={styles.text}
    >
      Google Maps
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 0 },
});
