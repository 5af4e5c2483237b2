import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  getTodaysHours,
  parseHoursLine,
} from '../../domain/places/openingHours';
import type { Place } from '../../domain/places/place';
import { useAppSelector } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { InfoRow } from '../InfoRow';

/** Today's hours, which expand to the whole week. */
export function OpeningHours({ place }: { place: Place }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const hours = useAppSelector(({ device }) =>
    getTodaysHours(place.hoursText, device.clockMs, place.utcOffsetMinutes),
  );
  const title = hours
    ? t('place.hoursToday', { hours })
    : t('place.hoursUnavailable');

  if (place.hoursText.length === 0) {
    return <InfoRow icon="clock" title={title} />;
  }
  return (
    <>
      <InfoRow
        icon="clock"
        title={title}
        trailingIcon={isExpanded ? 'collapse' : 'expand'}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={[styles.week, { backgroundColor: colors.surface }]}>
          {place.hoursText.map(parseHoursLine).map((line, index) => (
            <View key={index} accessible style={styles.day}>
              <AppText variant="label">{line.weekday}</AppText>
              <AppText variant="detail" color="textSecondary">
                {line.hours}
              </AppText>
            </View>
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  week: { gap: spacing.sm, padding: spacing.md, borderRadius: radii.sm },
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
