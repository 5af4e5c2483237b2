import { ActionSheetIOS, Linking, Platform, Share } from 'react-native';
import type { LinkService } from '../types';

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

  async openInMaps(urls, labels) {
    const apple = { label: labels.appleMaps, url: urls.apple };
    const google = { label: labels.googleMaps, url: urls.google };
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
