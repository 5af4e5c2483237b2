import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import type { Visit } from '../../domain/visits/visit';
import { listRowStyle, spacing } from '../../theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { PlacePhoto } from './PlacePhoto';
import { Thumbnail } from './Thumbnail';

interface VisitRowProps extends AccessibilityProps {
  visit: Visit;
  detail: string;
  thumbnailSize: number;
  isLoved?: boolean;
}

/** A visit's thumbnail and name. Pressing it opens Visit Detail. */
export function VisitRow({
  visit,
  detail,
  thumbnailSize,
  isLoved = false,
  ...accessibilityProps
}: VisitRowProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const {
    category,
    name,
    photos: [photo],
    placeId,
  } = visit.place;

  return (
    <Touchable
      {...accessibilityProps}
      onPress={() => navigation.navigate('VisitDetail', { visitId: visit.id })}
      style={styles.row}
    >
      <Thumbnail category={category} size={thumbnailSize}>
        {photo && (
          <PlacePhoto placeId={placeId} photoRef={photo.ref} size="thumbnail" />
        )}
      </Thumbnail>
      <View style={styles.text}>
        <View style={styles.name}>
          {/* Never truncated: branches of a chain differ at the end of the name. */}
          <AppText variant="bodyStrong">{name}</AppText>
          {isLoved && (
            <View role="img" aria-label={t('verdicts.loved')}>
              <Icon name="heart" color="heart" size={15} />
            </View>
          )}
        </View>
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
  text: { flex: 1 },
  name: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
