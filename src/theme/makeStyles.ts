import {StyleSheet} from 'react-native';
import {useTheme, type Theme} from './ThemeContext';

/** Makes a hook for styles that depend on the theme. They are built once per theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const cache = new Map<Theme, Styles>();

  return function useStyles(): Styles {
    const theme = useTheme();
    const styles = cache.get(theme) ?? StyleSheet.create(build(theme));
    cache.set(theme, styles);
    return styles;
  };
}
