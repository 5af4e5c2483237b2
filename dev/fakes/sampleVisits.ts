import type { Coordinates } from '../../src/domain/geo/coordinates';
import { DEFAULT_FILTERS } from '../../src/domain/draw/filters';
import { getDistanceM } from '../../src/domain/geo/geo';
import { DAY_MS, toIsoString } from '../../src/domain/time';
import type { Visit } from '../../src/domain/visits/visit';
import { estimateWalkDurationS } from '../../src/domain/draw/walkingTime';
import type { AppServices } from '../../src/services/types';
import { encodeRecord } from '../../src/store/persistence/recordFormat';
import { getVisitKey, VISIT_RECORD } from '../../src/store/persistence/records';

const SAMPLE_VISIT_COUNT = 24;

/** Stores a visit to a place near `position` for each of the past days. The app reads them at its next launch. */
export async function writeSampleVisits(
  { api, storage }: AppServices,
  position: Coordinates,
): Promise<void> {
  const { places } = await api.searchPlaces(position, DEFAULT_FILTERS, {
    method: 'open',
    point: position,
  });

  const visitedPlaces = [...places, ...places].slice(0, SAMPLE_VISIT_COUNT);
  for (const [index, place] of visitedPlaces.entries()) {
    const arrivedAt = toIsoString(Date.now() - (index + 1) * DAY_MS);
    const walkedM = Math.round(getDistanceM(position, place));
    const visit: Visit = {
      id: `sample-visit-${index}`,
      drawId: `sample-draw-${index}`,
      placeId: place.placeId,
      arrivedAt,
      deleted: false,
      walkedM,
      walkDurationS: estimateWalkDurationS(walkedM),
      place: { ...place, fetchedAt: arrivedAt },
    };
    await storage.setItem(
      getVisitKey(visit),
      encodeRecord(VISIT_RECORD, visit),
    );
  }
}
