import { createContext, useContext } from 'react';
import { palettes } from '../theme/colors';

export const ColorSchemeContext = createContext<keyof typeof palettes>('light');

export function useTheme() {
  const colorScheme = useContext(ColorSchemeContext);
  return { colorScheme, colors: palettes[colorScheme] };
}
