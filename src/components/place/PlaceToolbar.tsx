import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { buildPlaceUrls } from '../../domain/places/mapsUrl';
import type { Place } from '../../domain/places/place';
import { useExternalAction } from '../../hooks/useExternalAction';
import { spacing } from '../../theme/tokens';
import { IconButton } from '../IconButton';

interface PlaceToolbarProps {
  place: Place;
  hasBackButton: boolean;
}

/** The buttons on top of the gallery. */
export function PlaceToolbar({ place, hasBackButton }: PlaceToolbarProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const runExternalAction = useExternalAction();

  function sharePlace() {
    const url = buildPlaceUrls(place).google;
    runExternalAction(({ links }) =>
      links.shareText(t('place.shareText', { name: place.name, url })),
    );
  }

  return (
    <View style={[styles.toolbar, { top: insets.top + spacing.sm }]}>
      <View>
        {hasBackButton && (
          <IconButton
            icon="back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <IconButton icon="share" label={t('place.share')} onPress={sharePlace} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
});
