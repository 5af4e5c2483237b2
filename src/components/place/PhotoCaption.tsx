import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Photo } from '../../domain/places/place';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { CreditLink } from './CreditLink';
import { PhotoBadge } from './PhotoBadge';

interface PhotoCaptionProps {
  photos: Photo[];
  index: number;
}

/** The authors of the photo at `index`, and its position in `photos`. */
export function PhotoCaption({ photos, index }: PhotoCaptionProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <View style={[styles.row, styles.credits]}>
        {photos[index]?.credits.map(({ name, url }) => (
          <CreditLink key={name} url={url}>
            <PhotoBadge text={t('photos.credit', { name })} />
          </CreditLink>
        ))}
      </View>
      {photos.length > 1 && (
        <View aria-hidden>
          <PhotoBadge text={`${index + 1} / ${photos.length}`} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  credits: { flex: 1 },
});
