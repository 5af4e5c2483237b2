import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  parseHoursLine,
  summarizeHours,
} from '../../domain/places/openingHours';
import type { Visit } from '../../domain/visits/visit';
import { useFormatter } from '../../hooks/useFormatter';
import { useAppSelector } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { InfoRow } from '../InfoRow';

/** The hours in brief, which expand to the whole week. */
export function OpeningHours({ visit }: { visit: Visit }) {
  const { colors } = useTheme();
  const [isExpanded, setIsExpanded] = useState(false);
  const texts = useHoursTexts(visit);
  const { place } = visit;

  if (place.hoursText.length === 0) {
    return <InfoRow icon="clock" {...texts} />;
  }
  return (
    <>
      <InfoRow
        icon="clock"
        {...texts}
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

function useHoursTexts({ arrivedAt, place }: Visit): {
  title: string;
  detail?: string;
} {
  const { t } = useTranslation();
  const { formatPlaceDate, formatPlaceTime } = useFormatter();
  const nowMs = useAppSelector(state => state.device.clockMs);
  const arrivedAtMs = Date.parse(arrivedAt);
  const { closesAtMs, day, line } = summarizeHours(place, arrivedAtMs, nowMs);
  const hours =
    line &&
    t(day === 'today' ? 'place.hoursToday' : 'place.hoursOnWeekday', {
      ...line,
    });

  if (closesAtMs !== undefined) {
    const time = formatPlaceTime(closesAtMs, place);
    return { title: t('place.openUntil', { time }), detail: hours };
  }
  if (day === 'today') {
    return { title: hours ?? t('place.hoursUnavailable') };
  }
  return {
    title: t('place.hoursOnDate', {
      date: formatPlaceDate(arrivedAtMs, place),
    }),
    detail: hours ?? t('place.hoursNotListed'),
  };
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
