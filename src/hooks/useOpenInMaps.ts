import { useTranslation } from 'react-i18next';
import type { MapsUrls } from '../domain/places/mapsUrl';
import { useExternalAction } from './useExternalAction';

export function useOpenInMaps(): (urls: MapsUrls) => void {
  const { t } = useTranslation();
  const runExternalAction = useExternalAction();

  return urls =>
    runExternalAction(({ links }) =>
      links.openInMaps(urls, {
        appleMaps: t('place.appleMaps'),
        googleMaps: t('place.googleMaps'),
        cancel: t('common.cancel'),
      }),
    );
}
