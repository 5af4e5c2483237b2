import {
  fireEvent,
  isHiddenFromAccessibility,
  render,
  screen,
} from '@testing-library/react-native';
import { useState } from 'react';
import { Text, View } from 'react-native';
import type { MapMarkerProps, MapViewProps } from 'react-native-maps';
import { PlaceMap } from './PlaceMap';

const TOKYO = { lat: 35.68, lng: 139.76 };
const MUNICH = { lat: 48.14, lng: 11.58 };

const onMapTouch = jest.fn();

/** Like the native view, reads its camera and color scheme only when it is created. */
function MockMapView({
  initialCamera,
  userInterfaceStyle,
  children,
}: MapViewProps) {
  const [{ center }] = useState(initialCamera);
  const [colorScheme] = useState(userInterfaceStyle);

  return (
    <View>
      <Text onPress={onMapTouch}>
        {colorScheme} map of {center.latitude},{center.longitude}
      </Text>
      {children}
    </View>
  );
}

function MockMarker({ coordinate }: MapMarkerProps) {
  return (
    <Text>
      Pin at {coordinate.latitude},{coordinate.longitude}
    </Text>
  );
}

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: MockMapView,
  Marker: MockMarker,
}));

function getRenderedText(text: RegExp) {
  return screen.getByText(text, { includeHiddenElements: true });
}

it('shows a pin at the place', () => {
  render(<PlaceMap position={TOKYO} colorScheme="light" />);

  expect(getRenderedText(/Pin at 35.68,139.76/)).toBeOnTheScreen();
});

it('centers on another place when the position changes', () => {
  render(<PlaceMap position={TOKYO} colorScheme="light" />);

  screen.rerender(<PlaceMap position={MUNICH} colorScheme="light" />);

  expect(getRenderedText(/map of 48.14,11.58/)).toBeOnTheScreen();
});

it('follows a change of the color scheme', () => {
  render(<PlaceMap position={TOKYO} colorScheme="light" />);

  screen.rerender(<PlaceMap position={TOKYO} colorScheme="dark" />);

  expect(getRenderedText(/dark map/)).toBeOnTheScreen();
});

it('receives no touches, so that the page scrolls over it', () => {
  render(<PlaceMap position={TOKYO} colorScheme="light" />);

  fireEvent.press(getRenderedText(/map of/));

  expect(onMapTouch).not.toHaveBeenCalled();
});

it('is hidden from screen readers', () => {
  render(<PlaceMap position={TOKYO} colorScheme="light" />);

  expect(isHiddenFromAccessibility(getRenderedText(/map of/))).toBe(true);
});
