import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Visit } from '../../domain/visits/visit';
import { useExternalAction } from '../../hooks/useExternalAction';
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

const HOST_PATTERN = /^https?:\/\/(?:www\.)?([^/?#]+)/i;

interface PlaceDetailsProps {
  visit: Visit;
  /** Precedes the walk's distance and duration, above the name. */
  summaryPrefix: string;
  /** Shown below the name and its facts. */
  children?: ReactNode;
}

export function PlaceDetails({
  visit,
  summaryPrefix,
  children,
}: PlaceDetailsProps) {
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
          {visit.walkedM > 0 ? `${summaryPrefix} · ${walk}` : summaryPrefix}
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
      {children}
      <View>
        <OpeningHours visit={visit} />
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
      {place.websiteUrl ? <WebsiteRow url={place.websiteUrl} /> : null}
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

function WebsiteRow({ url }: { url: string }) {
  const { t } = useTranslation();
  const runExternalAction = useExternalAction();

  return (
    <InfoRow
      role="link"
      icon="globe"
      title={t('place.website')}
      detail={HOST_PATTERN.exec(url)?.[1]}
      trailingIcon="external"
      onPress={() => runExternalAction(({ links }) => links.openUrl(url))}
    />
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.sm },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  map: { height: 120, borderRadius: radii.md, overflow: 'hidden' },
});
