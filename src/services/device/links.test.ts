import { ActionSheetIOS, Linking, Platform } from 'react-native';
import { buildPlaceUrls } from '../../domain/places/mapsUrl';
import { links } from './links';

const urls = buildPlaceUrls({ lat: 35.68, lng: 139.76, placeId: 'p1' });
const labels = {
  appleMaps: 'Apple Maps',
  googleMaps: 'Google Maps',
  cancel: 'Cancel',
};

function stubIosChoice(label: string) {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation(({ options }, onSelect) =>
      onSelect(options.indexOf(label)),
    );
}

beforeEach(() => jest.clearAllMocks());

it('opens Google Maps without a choice on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await links.openInMaps(urls, labels);

  expect(Linking.openURL).toHaveBeenCalledWith(urls.google);
});

it.each([
  ['Apple Maps', 'https://maps.apple.com/?ll=35.68,139.76&q=35.68,139.76'],
  ['Google Maps', urls.google],
])('opens %s when it is chosen on iOS', async (label, url) => {
  stubIosChoice(label);

  await links.openInMaps(urls, labels);

  expect(Linking.openURL).toHaveBeenCalledWith(url);
});

it('opens nothing when the choice is canceled', async () => {
  stubIosChoice('Cancel');

  await links.openInMaps(urls, labels);

  expect(Linking.openURL).not.toHaveBeenCalled();
});

it('rejects when no app can open the map', async () => {
  stubIosChoice('Apple Maps');
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No handler'));

  await expect(links.openInMaps(urls, labels)).rejects.toThrow('No handler');
});
