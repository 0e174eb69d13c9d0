import {createContext, useContext} from 'react';
import type {Format} from './format';

export const FormatContext = createContext<Format | null>(null);

export function useFormat(): Format {
  const format = useContext(FormatContext);
  if (!format) throw new Error('useFormat needs a FormatContext above it');
  return format;
}
