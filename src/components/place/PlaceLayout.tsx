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
import { GoogleMapsAttribution } from '../GoogleMapsAttribution';
import { DoorPointer } from '../guidance/DoorPointer';
import { PhotoGallery } from './PhotoGallery';
import { StatusBarScrim } from './StatusBarScrim';
import { useArrivalAnimation } from './useArrivalAnimation';
import { PlaceDetails } from './PlaceDetails';
import { PlaceToolbar } from './PlaceToolbar';
import { VerdictButtons } from './VerdictButtons';

const GALLERY_HEIGHT_FRACTION = 0.45;

interface PlaceLayoutProps {
  visit: Visit;
  summaryPrefix: string;
  /** True on Reveal, which animates in and points to the door. It has no back or verdict buttons. */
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
    <View style={[styles.footer, { borderColor: surface }]}>{footer}</View>
  );

  return (
    <View style={styles.screen}>
      <Animated.ScrollView bounces={false} onScroll={handleScroll}>
        <Animated.View style={[styles.gallery, galleryStyle]}>
          <PhotoGallery visit={visit} height={galleryHeight}>
            {isArrival && (
              <View style={styles.doorPointer}>
                <DoorPointer
                  destination={visit.place}
                  arrivedAt={visit.arrivedAt}
                />
              </View>
            )}
          </PhotoGallery>
          <PlaceToolbar place={visit.place} hasBackButton={!isArrival} />
        </Animated.View>
        <Animated.View style={[styles.sheet, { backgroundColor }, sheetStyle]}>
          <PlaceDetails visit={visit} summaryPrefix={summaryPrefix}>
            {!isArrival && <VerdictButtons place={visit.place} />}
          </PlaceDetails>
          {children}
        </Animated.View>
        {!isFooterFixed && footerView}
      </Animated.ScrollView>
      {isFooterFixed && footerView}
      <View
        style={{
          paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.xs),
        }}
      >
        <GoogleMapsAttribution />
      </View>
      <StatusBarScrim scrollY={scrollY} opaqueAtY={galleryHeight / 2} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  gallery: { overflow: 'hidden' },
  doorPointer: { alignSelf: 'flex-start' },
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
    paddingBottom: spacing.xs,
    borderTopWidth: 1,
  },
});
