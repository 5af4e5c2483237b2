import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { GoogleMapsAttribution } from '../../components/GoogleMapsAttribution';
import { Thumbnail } from '../../components/place/Thumbnail';
import { Screen } from '../../components/Screen';
import { StateView } from '../../components/StateView';
import { Touchable } from '../../components/Touchable';
import type { PlaceVerdict } from '../../domain/visits/verdict';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectBlockedPlaces } from '../../store/visits/verdictsSlice';
import { unblockPlace } from '../../store/visits/visitsThunks';
import { listRowStyle, spacing } from '../../theme/tokens';

export function BlockedPlacesScreen() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const places = useAppSelector(selectBlockedPlaces);

  if (places.length === 0) {
    return (
      <Screen edges={['bottom']}>
        <StateView
          illustration="plate"
          title={t('blocked.emptyTitle')}
          message={t('blocked.emptyMessage')}
        />
      </Screen>
    );
  }
  return (
    <View style={[styles.fill, { paddingBottom: insets.bottom + spacing.xs }]}>
      <FlashList
        data={places}
        keyExtractor={place => place.placeId}
        renderItem={({ item }) => <BlockedPlaceRow place={item} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <AppText variant="detail" color="textSecondary" style={styles.note}>
            {t('blocked.note')}
          </AppText>
        }
      />
      <GoogleMapsAttribution />
    </View>
  );
}

function BlockedPlaceRow({ place }: { place: PlaceVerdict }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isLargeText = useIsLargeText();

  return (
    <View style={isLargeText ? styles.column : styles.row}>
      {!isLargeText && <Thumbnail category={place.category} size={48} />}
      <View accessible style={!isLargeText && styles.fill}>
        <AppText variant="bodyStrong">{place.name}</AppText>
        <AppText variant="detail" color="textSecondary">
          {place.address}
        </AppText>
      </View>
      <Touchable
        aria-label={t('blocked.unblockLabel', { name: place.name })}
        onPress={() => dispatch(unblockPlace(place))}
        style={styles.unblock}
      >
        <AppText variant="bodyStrong" color="linkText">
          {t('blocked.unblock')}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { paddingHorizontal: spacing.lg },
  note: { paddingVertical: spacing.md },
  row: listRowStyle,
  column: { alignItems: 'flex-start', paddingVertical: spacing.sm },
  unblock: { justifyContent: 'center' },
});
