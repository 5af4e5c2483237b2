import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBar, StyleSheet, View, type FlatList } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { GoogleMapsAttribution } from '../../components/GoogleMapsAttribution';
import { IconButton } from '../../components/IconButton';
import { PhotoCaption } from '../../components/place/PhotoCaption';
import { PhotoPager } from '../../components/place/PhotoPager';
import { PlacePhoto } from '../../components/place/PlacePhoto';
import type { Photo } from '../../domain/places/place';
import { useAppSelector } from '../../hooks/useStore';
import { useTheme } from '../../hooks/useTheme';
import type { RootScreenProps } from '../../navigation/types';
import { selectVisitById } from '../../store/visits/visitsSelectors';
import { spacing } from '../../theme/tokens';

const controlColors = { color: 'onAccent', fill: 'viewerControl' } as const;

export function PhotoViewerScreen({
  navigation,
  route: { params },
}: RootScreenProps<'PhotoViewer'>) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height } = useSafeAreaFrame();
  const pager = useRef<FlatList<Photo>>(null);
  const [index, setIndex] = useState(params.index);
  const visit = useAppSelector(state => selectVisitById(state, params.visitId));
  if (!visit) {
    return null;
  }
  const { photos } = visit.place;

  return (
    <View
      testID="photo-viewer"
      style={[styles.viewer, { backgroundColor: colors.viewerBackground }]}
    >
      <StatusBar barStyle="light-content" />
      <PhotoPager
        ref={pager}
        photos={photos}
        height={height}
        initialIndex={params.index}
        onIndexChange={setIndex}
        renderPhoto={(photo, label) => (
          <View
            accessible
            tabIndex={0}
            role="img"
            aria-label={label}
            style={styles.viewer}
          >
            <PlacePhoto
              placeId={visit.placeId}
              photoRef={photo.ref}
              size="full"
              contentFit="contain"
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
        <PhotoCaption photos={photos} index={index} />
        <View style={styles.paging}>
          <IconButton
            {...controlColors}
            icon="back"
            label={t('photos.previous')}
            isDisabled={index <= 0}
            onPress={() => pager.current?.scrollToIndex({ index: index - 1 })}
          />
          <GoogleMapsAttribution isOnDark />
          <IconButton
            {...controlColors}
            icon="forward"
            label={t('photos.next')}
            isDisabled={index >= photos.length - 1}
            onPress={() => pager.current?.scrollToIndex({ index: index + 1 })}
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
