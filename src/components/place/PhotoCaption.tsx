import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Photo } from '../../domain/places/place';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { CreditLink } from './CreditLink';
import { PhotoBadge } from './PhotoBadge';

interface PhotoCaptionProps {
  photo: Photo;
  /** Shown at the end of the row. */
  children?: ReactNode;
}

/** The authors of `photo` and the link to its source, both of which Google requires. */
export function PhotoCaption({ photo, children }: PhotoCaptionProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.row}>
      <View style={[styles.row, styles.credits]}>
        {photo.credits.map(({ name, url }) => (
          <CreditLink key={name} url={url}>
            <PhotoBadge text={t('photos.credit', { name })} />
          </CreditLink>
        ))}
        {photo.sourceUrl !== undefined && (
          <CreditLink url={photo.sourceUrl} label={t('photos.source')}>
            <PhotoBadge icon="external" />
          </CreditLink>
        )}
      </View>
      {children}
    </View>
  );
}

export function PhotoPosition({
  index,
  count,
}: {
  index: number;
  count: number;
}) {
  return (
    count > 1 && (
      <View aria-hidden>
        <PhotoBadge text={`${index + 1} / ${count}`} />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  credits: { flex: 1 },
});
