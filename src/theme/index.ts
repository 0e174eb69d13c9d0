export type {Tone} from './colors';
export {makeStyles} from './makeStyles';
export {navigationThemes} from './navigationTheme';
export {useTheme} from './ThemeContext';
export {ThemeProvider} from './ThemeProvider';
export {fonts, radius, size, space} from './tokens';
export {typography, type TextVariant} from './typography';
