import type {
  ImageService,
  RemoteImageProps,
} from '../../../src/services/types';

function RemoteImage({ url, contentFit, onLoad, onError }: RemoteImageProps) {
  return (
    <img
      className="fill-parent"
      style={{ objectFit: contentFit }}
      src={url}
      alt=""
      crossOrigin="anonymous"
      draggable={false}
      onLoad={onLoad}
      onError={onError}
    />
  );
}

export const previewImages: ImageService = {
  RemoteImage,
  prefetchImage(url) {
    const image = new Image();
    image.crossOrigin = 'anonymous';
    image.src = url;
  },
  // A page cannot clear the browser's HTTP cache.
  clearCache: () => Promise.resolve(),
};
