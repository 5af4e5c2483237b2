import { StyleSheet, View } from 'react-native';
import MapView, {
  Marker,
  PROVIDER_GOOGLE,
  type MapStyleElement,
} from 'react-native-maps';
import type { PlaceMapProps } from '../types';

const STREET_ZOOM = 16;

const DARK_MAP_STYLE: MapStyleElement[] = [
  { elementType: 'geometry', stylers: [{ color: '#1C1C1E' }] },
  { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
  { elementType: 'labels.text.fill', stylers: [{ color: '#ABABAB' }] },
  { elementType: 'labels.text.stroke', stylers: [{ color: '#1C1C1E' }] },
  {
    featureType: 'poi.park',
    elementType: 'geometry',
    stylers: [{ color: '#17281C' }],
  },
  {
    featureType: 'road',
    elementType: 'geometry',
    stylers: [{ color: '#38383A' }],
  },
  {
    featureType: 'water',
    elementType: 'geometry',
    stylers: [{ color: '#0B2039' }],
  },
];

export function PlaceMap({ position, colorScheme }: PlaceMapProps) {
  const center = { latitude: position.lat, longitude: position.lng };

  return (
    <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      <MapView
        // The native view reads its camera and color scheme only when it is created.
        key={`${position.lat},${position.lng},${colorScheme}`}
        provider={PROVIDER_GOOGLE}
        initialCamera={{ center, zoom: STREET_ZOOM, heading: 0, pitch: 0 }}
        userInterfaceStyle={colorScheme}
        customMapStyle={colorScheme === 'dark' ? DARK_MAP_STYLE : undefined}
        toolbarEnabled={false}
        style={StyleSheet.absoluteFill}
      >
        <Marker coordinate={center} />
      </MapView>
    </View>
  );
}
