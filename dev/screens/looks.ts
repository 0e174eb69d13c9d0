export type Look = {
  /** Goes into the names of its pictures. */
  name: string;
  theme: 'light' | 'dark';
  language: 'en' | 'es';
  fontScale: number;
  size: {width: number; height: number};
  /** The room that the status bar and the home bar take. */
  insets: {top: number; bottom: number};
};

const light: Look = {
  name: 'light',
  theme: 'light',
  language: 'en',
  fontScale: 1,
  size: {width: 390, height: 844},
  insets: {top: 47, bottom: 34},
};

/** The hard case: longer words on a smaller phone. */
const dark: Look = {
  name: 'dark',
  theme: 'dark',
  language: 'es',
  fontScale: 1,
  size: {width: 360, height: 640},
  insets: {top: 24, bottom: 0},
};

export const usualLooks: Look[] = [light, dark];

export const largeText: Look = {...dark, name: 'large', fontScale: 1.3};
