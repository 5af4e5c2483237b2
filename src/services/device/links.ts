import { ActionSheetIOS, Linking, Platform, Share } from 'react-native';
import type { Coordinates } from '../../domain/geo/coordinates';
import { buildGoogleMapsUrl } from '../../domain/places/mapsUrl';
import type { LinkService } from '../types';

/** Holds only coordinates, since Google's place details must not appear on another map. */
function buildAppleMapsUrl({ lat, lng }: Coordinates): string {
  return `https://maps.apple.com/?ll=${lat},${lng}&q=${lat},${lng}`;
}

/** Resolves to undefined if the user cancels. */
function chooseUrl(
  choices: { label: string; url: string }[],
  cancelLabel: string,
): Promise<string | undefined> {
  return new Promise(resolve => {
    ActionSheetIOS.showActionSheetWithOptions(
      {
        options: [...choices.map(({ label }) => label), cancelLabel],
        cancelButtonIndex: choices.length,
      },
      index => resolve(choices[index]?.url),
    );
  });
}

export const links: LinkService = {
  async openUrl(url) {
    await Linking.openURL(url);
  },

  async openInMaps(place, labels) {
    const apple = { label: labels.appleMaps, url: buildAppleMapsUrl(place) };
    const google = { label: labels.googleMaps, url: buildGoogleMapsUrl(place) };
    const url =
      Platform.OS === 'ios'
        ? await chooseUrl([apple, google], labels.cancel)
        : google.url;

    if (url) {
      await Linking.openURL(url);
    }
  },

  async shareText(text) {
    await Share.share({ message: text });
  },
};
