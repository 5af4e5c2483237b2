import type { Coordinates } from '../geo/coordinates';

export function buildGoogleMapsUrl({
  lat,
  lng,
  placeId,
}: Coordinates & { placeId: string }): string {
  const query = encodeURIComponent(`${lat},${lng}`);
  return `https://www.google.com/maps/search/?api=1&query=${query}&query_place_id=${encodeURIComponent(placeId)}`;
}
