import type {ReactElement, ReactNode} from 'react';
import {ThemeContext, themes, type Scheme} from './ThemeContext';

type Props = {scheme: Scheme; children: ReactNode};

export function ThemeProvider({scheme, children}: Props): ReactElement {
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}
