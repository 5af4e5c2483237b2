import type { Coordinates } from '../geo/coordinates';

export interface MapsUrls {
  /** Holds only coordinates, since Google's place details must not appear on another map. */
  apple: string;
  google: string;
}

export function buildPlaceUrls({
  lat,
  lng,
  placeId,
}: Coordinates & { placeId: string }): MapsUrls {
  const query = encodeURIComponent(`${lat},${lng}`);
  return {
    apple: `https://maps.apple.com/?ll=${lat},${lng}&q=${lat},${lng}`,
    google: `https://www.google.com/maps/search/?api=1&query=${query}&query_place_id=${encodeURIComponent(placeId)}`,
  };
}

/** Both apps start the directions at the device's position. */
export function buildWalkingDirectionsUrls({
  lat,
  lng,
}: Coordinates): MapsUrls {
  const destination = encodeURIComponent(`${lat},${lng}`);
  return {
    apple: `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=w`,
    google: `https://www.google.com/maps/dir/?api=1&destination=${destination}&travelmode=walking`,
  };
}
