import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PHOTO_WIDTH_PX } from '../../domain/places/place';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import type { RemoteImageProps } from '../../services/types';
import { selectIsOffline } from '../../store/device/deviceSlice';
import { refreshPhotos } from '../../store/visits/visitsThunks';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/tokens';
import { PhotoBadge } from './PhotoBadge';

const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

interface PlacePhotoProps {
  placeId: string;
  photoRef: string;
  size: keyof typeof PHOTO_WIDTH_PX;
  contentFit?: RemoteImageProps['contentFit'];
  /** Says that the photo is loading or has failed. For a photo at the top of the screen. */
  hasStatus?: boolean;
}

/** Fills its parent, and is transparent until the photo has loaded. */
export function PlacePhoto(props: PlacePhotoProps) {
  // A new reference, or a recycled list row, starts without the previous photo's state.
  return <RetryingPhoto key={props.photoRef} {...props} />;
}

function RetryingPhoto({
  placeId,
  photoRef,
  size,
  contentFit = 'cover',
  hasStatus = false,
}: PlacePhotoProps) {
  const { t } = useTranslation();
  const { api, images } = useServices();
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isOffline = useAppSelector(selectIsOffline);
  const [isLoaded, setIsLoaded] = useState(false);
  const [failureCount, setFailureCount] = useState(0);
  const [retryCount, setRetryCount] = useState(0);
  const shouldRetry = failureCount > retryCount && isFocused && !isOffline;

  useEffect(() => {
    if (shouldRetry) {
      const delayMs = Math.min(
        FIRST_RETRY_DELAY_MS * 2 ** retryCount,
        MAX_RETRY_DELAY_MS,
      );
      const timeout = setTimeout(() => setRetryCount(retryCount + 1), delayMs);
      return () => clearTimeout(timeout);
    }
  }, [retryCount, shouldRetry]);

  function handleError() {
    setFailureCount(retryCount + 1);
    void dispatch(refreshPhotos(placeId));
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <images.RemoteImage
        key={retryCount}
        source={api.getPhotoSource(photoRef, PHOTO_WIDTH_PX[size])}
        contentFit={contentFit}
        onLoad={() => setIsLoaded(true)}
        onError={handleError}
      />
      {hasStatus && !isLoaded && (
        <View style={[styles.status, { top: insets.top + spacing.sm }]}>
          <PhotoBadge
            text={t(failureCount > 0 ? 'photos.unavailable' : 'photos.loading')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Between the toolbar's buttons.
  status: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: MIN_TOUCH_SIZE + spacing.xl,
  },
});
