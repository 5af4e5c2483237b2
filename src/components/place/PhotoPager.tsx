import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import type { Photo } from '../../domain/places/place';

interface PhotoPagerProps {
  photos: Photo[];
  height: number;
  onIndexChange: (index: number) => void;
  /** `label` describes the photo to a screen reader. */
  renderPhoto: (photo: Photo, label: string, index: number) => ReactElement;
}

/** Screen-wide pages. Only the visible page and its neighbours load, since each photo costs money. */
export function PhotoPager({
  photos,
  height,
  onIndexChange,
  renderPhoto,
}: PhotoPagerProps) {
  const { t } = useTranslation();
  const { width } = useSafeAreaFrame();

  return (
    <FlatList
      data={photos}
      horizontal
      pagingEnabled
      bounces={false}
      showsHorizontalScrollIndicator={false}
      initialNumToRender={1}
      windowSize={2}
      getItemLayout={(_photos, index) => ({
        index,
        length: width,
        offset: width * index,
      })}
      onScroll={({ nativeEvent }) =>
        onIndexChange(Math.round(nativeEvent.contentOffset.x / width))
      }
      renderItem={({ item, index }) => (
        <View style={{ width, height }}>
          {renderPhoto(
            item,
            t('photos.position', { number: index + 1, total: photos.length }),
            index,
          )}
        </View>
      )}
    />
  );
}
