import Slider from '@react-native-community/slider';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import {
  MAX_RADIUS_M,
  MIN_RADIUS_M,
  RADIUS_STEP_M,
} from '../../domain/draw/filters';
import { estimateUpperWalkDurationS } from '../../domain/draw/walkingTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';

interface RadiusSliderProps {
  radiusM: number;
  onChange: (radiusM: number) => void;
}

export function RadiusSlider({ radiusM, onChange }: RadiusSliderProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDistance, formatDuration } = useFormatter();
  const duration = formatDuration(estimateUpperWalkDurationS(radiusM));

  return (
    <Card style={styles.card}>
      <View accessible style={styles.header}>
        <AppText variant="bodyStrong">{t('filters.distance')}</AppText>
        <AppText variant="bodyStrong" color="linkText" isTabular>
          {t('filters.radius', { distance: formatDistance(radiusM), duration })}
        </AppText>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="minus"
          label={t('filters.shorter')}
          color="linkText"
          fill="accentBackground"
          isDisabled={radiusM <= MIN_RADIUS_M}
          onPress={() => onChange(radiusM - RADIUS_STEP_M)}
        />
        <Slider
          accessibilityLabel={t('filters.distance')}
          accessibilityValue={{ text: formatDistance(radiusM) }}
          aria-valuenow={radiusM}
          minimumValue={MIN_RADIUS_M}
          maximumValue={MAX_RADIUS_M}
          step={RADIUS_STEP_M}
          value={radiusM}
          // The native sliders report floating-point values.
          onValueChange={value => onChange(Math.round(value))}
          minimumTrackTintColor={colors.accentStart}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.accentStart}
          style={styles.slider}
        />
        <IconButton
          icon="plus"
          label={t('filters.longer')}
          color="linkText"
          fill="accentBackground"
          isDisabled={radiusM >= MAX_RADIUS_M}
          onPress={() => onChange(radiusM + RADIUS_STEP_M)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.lg },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
