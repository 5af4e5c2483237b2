import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import type { ImageService, RemoteImageProps } from '../types';

const FADE_DURATION_MS = 200;

function RemoteImage({
  source,
  contentFit,
  onLoad,
  onError,
}: RemoteImageProps) {
  return (
    <Image
      accessible={false}
      accessibilityIgnoresInvertColors
      source={source}
      cachePolicy="memory-disk"
      contentFit={contentFit}
      transition={FADE_DURATION_MS}
      onLoad={onLoad}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const images: ImageService = {
  RemoteImage,
  // Image.prefetch resolves to false on failure and does not reject.
  prefetchImage: ({ uri, headers }) =>
    void Image.prefetch(uri, { cachePolicy: 'disk', headers }),
  async clearCache() {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
