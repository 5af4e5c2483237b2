import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import { GoogleMapsAttribution } from '../../components/GoogleMapsAttribution';
import { IconButton } from '../../components/IconButton';
import {
  PhotoCaption,
  PhotoPosition,
} from '../../components/place/PhotoCaption';
import { PlacePhoto } from '../../components/place/PlacePhoto';
import { useAppSelector } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import type { RootScreenProps } from '../../navigation/types';
import { selectVisitById } from '../../store/visits/visitsSelectors';
import { spacing } from '../../theme/tokens';

const MAX_ZOOM_SCALE = 4;

const controlColors = { color: 'onAccent', fill: 'viewerControl' } as const;

export function PhotoViewerScreen({
  navigation,
  route: { params },
}: RootScreenProps<'PhotoViewer'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { width, height } = useSafeAreaFrame();
  const gallery = useRef<GalleryRefType>(null);
  const [requestedIndex, setRequestedIndex] = useState(params.index);
  const visit = useAppSelector(state => selectVisitById(state, params.visitId));
  if (!visit) {
    return null;
  }
  const { photos } = visit.place;
  const index = Math.min(requestedIndex, photos.length - 1);
  const visiblePhoto = photos[index];

  return (
    <View style={[styles.viewer, { backgroundColor: colors.viewerBackground }]}>
      <StatusBar barStyle="light-content" />
      <Gallery
        // Fresh references can be fewer than the stored ones.
        key={photos.length}
        ref={gallery}
        data={photos}
        initialIndex={index}
        maxScale={MAX_ZOOM_SCALE}
        tapOnEdgeToItem={false}
        // Only the visible photo and its neighbours load, since each costs money.
        windowSize={3}
        onIndexChange={setRequestedIndex}
        renderItem={(photo, photoIndex) => (
          <View
            accessible
            role="img"
            aria-label={t('photos.position', {
              number: photoIndex + 1,
              total: photos.length,
            })}
            style={{ width, height }}
          >
            <PlacePhoto
              placeId={visit.placeId}
              photoRef={photo.ref}
              size="full"
              contentFit="contain"
              hasStatus
            />
          </View>
        )}
      />
      <View style={[styles.close, { top: insets.top + spacing.sm }]}>
        <IconButton
          {...controlColors}
          icon="close"
          label={t('common.close')}
          onPress={() => navigation.goBack()}
        />
      </View>
      <View style={[styles.footer, { bottom: insets.bottom + spacing.sm }]}>
        {visiblePhoto && (
          <PhotoCaption photo={visiblePhoto}>
            <PhotoPosition index={index} count={photos.length} />
          </PhotoCaption>
        )}
        <View style={styles.paging}>
          <IconButton
            {...controlColors}
            icon="back"
            label={t('photos.previous')}
            isDisabled={index <= 0}
            onPress={() => gallery.current?.setIndex(index - 1)}
          />
          <GoogleMapsAttribution isOnDark />
          <IconButton
            {...controlColors}
            icon="forward"
            label={t('photos.next')}
            isDisabled={index >= photos.length - 1}
            onPress={() => gallery.current?.setIndex(index + 1)}
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
  close: { position: 'absolute', right: spacing.lg },
  footer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    gap: spacing.sm,
  },
  paging: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
