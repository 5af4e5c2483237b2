import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { buildPlaceUrls } from '../../domain/places/mapsUrl';
import type { Place } from '../../domain/places/place';
import { useOpenInMaps } from '../../hooks/useOpenInMaps';
import { spacing } from '../../theme/tokens';
import { Button } from '../Button';

interface PlaceActionsProps {
  place: Place;
  /** The screen's own button, beside "Open in maps". */
  action: ComponentProps<typeof Button>;
}

export function PlaceActions({ place, action }: PlaceActionsProps) {
  const { t } = useTranslation();
  const openInMaps = useOpenInMaps();

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        label={t('place.openInMaps')}
        onPress={() => openInMaps(buildPlaceUrls(place))}
        style={styles.button}
      />
      <Button {...action} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
