import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { Visit } from '../../domain/visits/visit';
import { radii, spacing } from '../../theme/tokens';
import { CategoryArtwork } from './CategoryArtwork';
import { PhotoCaption, PhotoPosition } from './PhotoCaption';
import { PhotoPager } from './PhotoPager';
import { PlacePhoto } from './PlacePhoto';

interface PhotoGalleryProps {
  visit: Visit;
  height: number;
  /** Shown on the photo, above its caption. */
  children?: ReactNode;
}

export function PhotoGallery({ visit, height, children }: PhotoGalleryProps) {
  const navigation = useNavigation();
  const [visibleIndex, setVisibleIndex] = useState(0);
  const { photos } = visit.place;
  const visiblePhoto = photos[visibleIndex];

  return (
    <View style={{ height }}>
      <CategoryArtwork
        category={visit.place.category}
        illustrationSize={height * (photos.length > 0 ? 0.34 : 0.48)}
      />
      <PhotoPager
        photos={photos}
        height={height}
        onIndexChange={setVisibleIndex}
        renderPhoto={(photo, label, index) => (
          <Pressable
            role="button"
            aria-label={label}
            onPress={() =>
              navigation.navigate('PhotoViewer', { visitId: visit.id, index })
            }
            style={({ pressed }) => [styles.page, pressed && styles.pressed]}
          >
            <PlacePhoto
              placeId={visit.placeId}
              photoRef={photo.ref}
              size="full"
              hasStatus
            />
          </Pressable>
        )}
      />
      <View style={[styles.caption, !visiblePhoto && styles.padded]}>
        {children}
        {visiblePhoto && (
          <PhotoCaption photo={visiblePhoto}>
            <PhotoPosition index={visibleIndex} count={photos.length} />
          </PhotoCaption>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  padded: { paddingBottom: spacing.md },
  pressed: { opacity: 0.9 },
  caption: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    // The details sheet overlaps the gallery by its corner radius.
    bottom: radii.lg,
    pointerEvents: 'box-none',
  },
});
