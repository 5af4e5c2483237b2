import { Appearance } from 'react-native';
import type { AppearanceService } from '../types';

/** On Android this changes the configuration, and MainActivity then updates the navigation bar. */
export const appearance: AppearanceService = {
  setAppearance: setting =>
    Appearance.setColorScheme(setting === 'system' ? 'unspecified' : setting),
};
