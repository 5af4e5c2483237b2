import type {
  ImageService,
  RemoteImageProps,
} from '../../../src/services/types';

/** An `img` element cannot send `source.headers`, so the preview requests photos anonymously. */
function RemoteImage({
  source,
  contentFit,
  onLoad,
  onError,
}: RemoteImageProps) {
  return (
    <img
      className="fill-parent"
      style={{ objectFit: contentFit }}
      data-fit={contentFit}
      src={source.uri}
      alt=""
      crossOrigin="anonymous"
      draggable={false}
      onLoad={onLoad}
      onError={({ currentTarget }) => {
        // A phone shows nothing for a failed image.
        currentTarget.style.visibility = 'hidden';
        onError?.();
      }}
    />
  );
}

export const previewImages: ImageService = {
  RemoteImage,
  prefetchImage({ uri }) {
    const image = new Image();
    image.crossOrigin = 'anonymous';
    image.src = uri;
  },
  // A page cannot clear the browser's HTTP cache.
  clearCache: () => Promise.resolve(),
};
