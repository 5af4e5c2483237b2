import { Appearance } from 'react-native';
import { appearance } from './appearance';

it.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
] as const)('applies the %s setting as color scheme %s', (setting, scheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  appearance.setAppearance(setting);

  expect(setColorScheme).toHaveBeenLastCalledWith(scheme);
});
