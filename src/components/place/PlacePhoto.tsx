import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PHOTO_WIDTH_PX } from '../../domain/places/place';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { RemoteImageProps } from '../../services/types';
import { selectIsOffline } from '../../store/device/deviceSlice';
import { refreshPhotos } from '../../store/visits/visitsThunks';
import { MIN_TOUCH_SIZE, radii } from '../../theme/tokens';
import { PhotoBadge } from './PhotoBadge';

interface PlacePhotoProps {
  placeId: string;
  photoRef: string;
  size: keyof typeof PHOTO_WIDTH_PX;
  contentFit?: RemoteImageProps['contentFit'];
}

/** Fills its parent, and is transparent until the photo has loaded. */
export function PlacePhoto({
  placeId,
  photoRef,
  size,
  contentFit = 'cover',
}: PlacePhotoProps) {
  const { t } = useTranslation();
  const { api, images } = useServices();
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const [failure, setFailure] = useState<{ url: string; isOffline: boolean }>();

  const url = api.getPhotoUrl(photoRef, PHOTO_WIDTH_PX[size]);
  // A new reference or a change of connectivity starts another attempt.
  const hasFailed = failure?.url === url && failure.isOffline === isOffline;

  function handleError() {
    setFailure({ url, isOffline });
    void dispatch(refreshPhotos(placeId));
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      {!hasFailed && (
        <images.RemoteImage
          key={url}
          url={url}
          contentFit={contentFit}
          onLoad={() => setLoadedUrl(url)}
          onError={handleError}
        />
      )}
      {size === 'full' && loadedUrl !== url && (
        <View style={styles.status}>
          <PhotoBadge
            text={t(hasFailed ? 'photos.unavailable' : 'photos.loading')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Above the gallery's caption.
  status: {
    position: 'absolute',
    bottom: radii.lg + MIN_TOUCH_SIZE,
    alignSelf: 'center',
  },
});
