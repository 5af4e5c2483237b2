import Type, { type Static } from 'typebox';
import type { Coordinates } from '../../src/geo.js';

// Declared apart from the client's, so that the fake checks the client's wire format.
export const LatLngSchema = Type.Object({
  latitude: Type.Number({ minimum: -90, maximum: 90 }),
  longitude: Type.Number({ minimum: -180, maximum: 180 }),
});
type LatLng = Static<typeof LatLngSchema>;

export const fromLatLng = (point: LatLng): Coordinates => ({
  lat: point.latitude,
  lng: point.longitude,
});

export const toLatLng = (point: Coordinates): LatLng => ({
  latitude: point.lat,
  longitude: point.lng,
});
