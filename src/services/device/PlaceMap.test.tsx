import { render, screen } from '@testing-library/react-native';
import MapView, { Marker } from 'react-native-maps';
import { PlaceMap } from './PlaceMap';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

const position = { lat: 35.68, lng: 139.76 };

it('centers a Google map on the pin', () => {
  render(<PlaceMap position={position} colorScheme="light" />);

  const center = { latitude: 35.68, longitude: 139.76 };
  expect(screen.UNSAFE_getByType(Marker).props.coordinate).toEqual(center);
  expect(screen.UNSAFE_getByType(MapView).props).toMatchObject({
    provider: 'google',
    initialCamera: { center },
  });
});

it('applies the dark style only in the dark color scheme', () => {
  render(<PlaceMap position={position} colorScheme="dark" />);
  expect(screen.UNSAFE_getByType(MapView).props.customMapStyle).toBeDefined();

  screen.rerender(<PlaceMap position={position} colorScheme="light" />);
  expect(screen.UNSAFE_getByType(MapView).props.customMapStyle).toBeUndefined();
});
