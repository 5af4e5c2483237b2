import { useNavigation } from '@react-navigation/native';
import { Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { CategoryArtwork } from '../../components/place/CategoryArtwork';
import { PhotoCaption } from '../../components/place/PhotoCaption';
import { PlacePhoto } from '../../components/place/PlacePhoto';
import { VerdictButtons } from '../../components/place/VerdictButtons';
import { Touchable } from '../../components/Touchable';
import type { Visit } from '../../domain/visits/visit';
import { useFormatter } from '../../hooks/useFormatter';
import { listRowStyle, radii, spacing } from '../../theme/tokens';

const MIN_PHOTO_HEIGHT = 112;
/** What the rest of Home takes of the screen's height. */
const OTHER_CONTENT_HEIGHT = 630;

export function LunchCard({ visit }: { visit: Visit }) {
  const navigation = useNavigation();
  const { formatCategory, formatPrice, formatRating } = useFormatter();
  const height = Math.max(
    MIN_PHOTO_HEIGHT,
    useSafeAreaFrame().height - OTHER_CONTENT_HEIGHT,
  );
  const { place } = visit;
  const [photo] = place.photos;
  const facts = [
    formatCategory(place),
    place.rating && formatRating(place.rating),
    formatPrice(place),
  ];
  const openVisit = () =>
    navigation.navigate('VisitDetail', { visitId: visit.id });

  return (
    <Card style={styles.card}>
      <View style={[styles.photo, { height }]}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={openVisit}
          style={StyleSheet.absoluteFill}
        >
          <CategoryArtwork
            category={place.category}
            illustrationSize={height * 0.56}
          />
          {photo && (
            <PlacePhoto
              placeId={place.placeId}
              photoRef={photo.ref}
              size="full"
            />
          )}
        </Pressable>
        {photo && <PhotoCaption photo={photo} />}
      </View>
      <View style={styles.body}>
        <Touchable onPress={openVisit} style={styles.row}>
          <View style={styles.text}>
            <AppText variant="heading">{place.name}</AppText>
            <AppText variant="detail" color="textSecondary">
              {facts.filter(Boolean).join(' · ')}
            </AppText>
          </View>
          <Icon name="forward" color="textSecondary" size={14} />
        </Touchable>
        <VerdictButtons place={place} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 0, paddingVertical: 0 },
  photo: {
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.md,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    overflow: 'hidden',
  },
  body: { gap: spacing.xs, padding: spacing.lg, paddingTop: spacing.xs },
  row: listRowStyle,
  text: { flex: 1 },
});
