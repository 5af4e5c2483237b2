import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import type { Visit } from '../../domain/visits/visit';
import { listRowStyle, radii } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { CategoryArtwork } from './CategoryArtwork';
import { PlacePhoto } from './PlacePhoto';

interface VisitRowProps extends AccessibilityProps {
  visit: Visit;
  detail: string;
  thumbnailSize: number;
}

/** A visit's thumbnail and name. Pressing it opens Visit Detail. */
export function VisitRow({
  visit,
  detail,
  thumbnailSize,
  ...accessibilityProps
}: VisitRowProps) {
  const navigation = useNavigation();
  const { category, name, photos, placeId } = visit.place;
  const photoRef = photos[0]?.ref;

  return (
    <Touchable
      {...accessibilityProps}
      onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
      style={styles.row}
    >
      <View
        style={[
          styles.thumbnail,
          { width: thumbnailSize, height: thumbnailSize },
        ]}
      >
        <CategoryArtwork
          category={category}
          illustrationSize={thumbnailSize * 0.64}
        />
        {photoRef !== undefined && (
          <PlacePhoto placeId={placeId} photoRef={photoRef} size="thumbnail" />
        )}
      </View>
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {name}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {detail}
        </AppText>
      </View>
      <Icon name="forward" color="textSecondary" size={14} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: listRowStyle,
  thumbnail: { borderRadius: radii.sm, overflow: 'hidden' },
  text: { flex: 1 },
});
