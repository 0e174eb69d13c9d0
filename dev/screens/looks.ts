export type Look = {
  theme: 'light' | 'dark';
  language: 'en' | 'es';
  size: {width: number; height: number};
  /** The room that the status bar and the home bar take. */
  insets: {top: number; bottom: number};
};

/** The usual case, and the hard one: longer words on a smaller phone. */
export const looks: Look[] = [
  {theme: 'light', language: 'en', size: {width: 390, height: 844}, insets: {top: 47, bottom: 34}},
  {theme: 'dark', language: 'es', size: {width: 360, height: 640}, insets: {top: 24, bottom: 0}},
];
