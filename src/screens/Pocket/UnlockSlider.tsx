import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/tokens';

const TRACK_WIDTH = 280;
const THUMB_SIZE = 52;
const TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * spacing.xs;
const MIN_UNLOCK_TRAVEL = 0.85 * TRAVEL;
const MAX_FONT_SCALE = 1.4;

/** Unlocks after a slide along the whole track, or when a screen reader activates it. */
export function UnlockSlider({ onUnlock }: { onUnlock: () => void }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const offsetX = useSharedValue(0);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX.get() }],
  }));

  const slide = Gesture.Pan()
    .withTestId('unlock')
    .runOnJS(true)
    .onUpdate(({ translationX }) => offsetX.set(clamp(translationX, 0, TRAVEL)))
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted && translationX >= MIN_UNLOCK_TRAVEL) {
        onUnlock();
      } else {
        offsetX.set(withTiming(0));
      }
    });

  return (
    <View
      accessible
      role="button"
      aria-label={t('pocket.unlock')}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={onUnlock}
      onAccessibilityTap={onUnlock}
      style={[styles.track, { backgroundColor: colors.pocketControl }]}
    >
      <AppText
        variant="bodyStrong"
        color="pocketText"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        isCentered
      >
        {t('pocket.slideToUnlock')}
      </AppText>
      <GestureDetector gesture={slide}>
        <Animated.View
          style={[
            styles.thumb,
            { backgroundColor: colors.pocketText },
            thumbStyle,
          ]}
        >
          <Icon name="unlock" color="pocketBackground" />
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    width: TRACK_WIDTH,
    height: THUMB_SIZE + 2 * spacing.xs,
    justifyContent: 'center',
    paddingLeft: THUMB_SIZE,
    borderRadius: radii.pill,
  },
  thumb: {
    position: 'absolute',
    left: spacing.xs,
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
