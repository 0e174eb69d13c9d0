import type {Theme as NavigationTheme} from '@react-navigation/native';
import {themes, type Scheme, type Theme} from './ThemeContext';
import {fonts} from './tokens';

function forNavigation({isDark, colors}: Theme): NavigationTheme {
  return {
    dark: isDark,
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.card,
      text: colors.text,
      border: colors.line,
      notification: colors.badFill,
    },
    fonts: {
      regular: {fontFamily: fonts.regular, fontWeight: 'normal'},
      medium: {fontFamily: fonts.medium, fontWeight: 'normal'},
      bold: {fontFamily: fonts.semiBold, fontWeight: 'normal'},
      heavy: {fontFamily: fonts.bold, fontWeight: 'normal'},
    },
  };
}

export const navigationThemes: Record<Scheme, NavigationTheme> = {
  light: forNavigation(themes.light),
  dark: forNavigation(themes.dark),
};
