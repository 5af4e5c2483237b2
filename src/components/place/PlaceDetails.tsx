import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Visit } from '../../domain/visits/visit';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useServices } from '../../hooks/useServices';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { InfoRow } from '../InfoRow';
import { CreditLink } from './CreditLink';
import { OpeningHours } from './OpeningHours';
import { PlaceFacts } from './PlaceFacts';

interface PlaceDetailsProps {
  visit: Visit;
  /** Precedes the walk's distance and duration, above the name. */
  summaryPrefix: string;
}

export function PlaceDetails({ visit, summaryPrefix }: PlaceDetailsProps) {
  const { t } = useTranslation();
  const { colorScheme } = useTheme();
  const { PlaceMap } = useServices();
  const { formatDistance, formatDuration } = useFormatter();
  const isCompact = useIsCompact();
  const { place } = visit;
  const walk = t('place.walk', {
    distance: formatDistance(visit.walkedM),
    duration: formatDuration(visit.walkDurationS),
  });

  return (
    <View style={styles.details}>
      <View style={styles.summary}>
        <Icon name="check" color="success" size={15} />
        <AppText variant="label" color="success">
          {summaryPrefix} · {walk}
        </AppText>
      </View>
      <AppText
        role="heading"
        variant={isCompact ? 'heading' : 'title'}
        selectable
      >
        {place.name}
      </AppText>
      <PlaceFacts place={place} />
      <View>
        <OpeningHours place={place} />
        {place.address ? <InfoRow icon="pin" title={place.address} /> : null}
      </View>
      {PlaceMap && (
        <View
          accessible
          role="img"
          aria-label={t('place.mapLabel', { name: place.name })}
          style={styles.map}
        >
          <PlaceMap position={place} colorScheme={colorScheme} />
        </View>
      )}
      <AppText variant="caption" color="textSecondary">
        {t('place.disclaimer')}
      </AppText>
      {place.attributions?.map(({ name, url }) => (
        <CreditLink key={name} url={url}>
          <AppText variant="caption" color={url ? 'linkText' : 'textSecondary'}>
            {t('place.dataCredit', { name })}
          </AppText>
        </CreditLink>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  map: { height: 120, borderRadius: radii.md, overflow: 'hidden' },
});
