import { Appearance } from 'react-native';
import { appearance } from './appearance';

jest.mock('react-native', () => ({
  Appearance: { setColorScheme: jest.fn() },
}));

it.each([
  ['system', 'unspecified'],
  ['light', 'light'],
  ['dark', 'dark'],
] as const)('applies the %s setting as color scheme %s', (setting, scheme) => {
  appearance.setAppearance(setting);

  expect(Appearance.setColorScheme).toHaveBeenLastCalledWith(scheme);
});
