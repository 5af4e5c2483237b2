import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import type { Visit } from '../../domain/visits/visit';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTheme } from '../../hooks/useTheme';
import { radii, spacing } from '../../theme/tokens';
import { PhotoGallery } from './PhotoGallery';
import { StatusBarScrim } from './StatusBarScrim';
import { useArrivalAnimation } from './useArrivalAnimation';
import { PlaceDetails } from './PlaceDetails';
import { PlaceToolbar } from './PlaceToolbar';

const GALLERY_HEIGHT_FRACTION = 0.36;

interface PlaceLayoutProps {
  visit: Visit;
  summaryPrefix: string;
  /** True on Reveal, which animates in and has no back button. */
  isArrival?: boolean;
  footer: ReactNode;
  /** Scrolls with the details, below them. */
  children?: ReactNode;
}

/** The layout of Reveal and Visit Detail: a gallery, a sheet of details and a footer. */
export function PlaceLayout({
  visit,
  summaryPrefix,
  isArrival = false,
  footer,
  children,
}: PlaceLayoutProps) {
  const { background: backgroundColor, surface } = useTheme().colors;
  // With large text, a fixed footer would leave little room for the details.
  const isFooterFixed = !useIsLargeText();
  const insets = useSafeAreaInsets();
  const galleryHeight = Math.round(
    useSafeAreaFrame().height * GALLERY_HEIGHT_FRACTION,
  );
  const { galleryStyle, sheetStyle } = useArrivalAnimation(isArrival);

  const scrollY = useSharedValue(0);
  const handleScroll = useAnimatedScrollHandler(event =>
    scrollY.set(event.contentOffset.y),
  );

  const footerView = (
    <View
      style={[
        styles.footer,
        {
          borderColor: surface,
          paddingBottom: Math.max(insets.bottom, spacing.sm),
        },
      ]}
    >
      {footer}
    </View>
  );

  return (
    <View style={styles.screen}>
      <Animated.ScrollView bounces={false} onScroll={handleScroll}>
        <Animated.View style={[styles.gallery, galleryStyle]}>
          <PhotoGallery visit={visit} height={galleryHeight} />
          <PlaceToolbar place={visit.place} hasBackButton={!isArrival} />
        </Animated.View>
        <Animated.View style={[styles.sheet, { backgroundColor }, sheetStyle]}>
          <PlaceDetails visit={visit} summaryPrefix={summaryPrefix} />
          {children}
        </Animated.View>
        {!isFooterFixed && footerView}
      </Animated.ScrollView>
      {isFooterFixed && footerView}
      <StatusBarScrim scrollY={scrollY} opaqueAtY={galleryHeight / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  gallery: { overflow: 'hidden' },
  sheet: {
    marginTop: -radii.lg,
    padding: spacing.lg,
    paddingBottom: spacing.sm,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
  },
  footer: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
  },
});
