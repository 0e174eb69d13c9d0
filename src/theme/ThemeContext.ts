import {createContext, useContext} from 'react';
import {darkColors, lightColors, type Colors} from './colors';

export type Scheme = 'light' | 'dark';
export type Theme = {isDark: boolean; colors: Colors};

export const themes: Record<Scheme, Theme> = {
  light: {isDark: false, colors: lightColors},
  dark: {isDark: true, colors: darkColors},
};

export const ThemeContext = createContext<Theme>(themes.light);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
