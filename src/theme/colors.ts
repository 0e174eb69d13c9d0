export type Tone = 'accent' | 'good' | 'warning' | 'bad' | 'quiet';

/** `colors[tone]` is the tone's strong colour, for text, icons and bars. */
export type Colors = Record<Tone, string> & {
  background: string;
  card: string;
  raised: string;
  text: string;
  line: string;
  track: string;
  /** The ground behind a tone's strong colour. */
  tint: Record<Tone, string>;
  /** The border around a tint. */
  edge: Record<Tone, string>;
} & typeof constant;

/** The colours that stay the same in the dark. */
const constant = {
  fill: '#4F46E5',
  goodFill: '#047857',
  warningFill: '#B45309',
  badFill: '#BE123C',
  onFill: '#FFFFFF',
  goodOnFill: '#6EE7B7',
  warningOnFill: '#FCD34D',
  /** A box or round button that lies on a fill or on the camera picture. */
  veil: 'rgba(255, 255, 255, 0.18)',
  camera: '#111827',
  chartBar: '#A5B4FC',
  backdrop: 'rgba(2, 6, 23, 0.58)',
  glow: 'rgba(79, 70, 229, 0.35)',
  shadow: 'rgba(2, 6, 23, 0.25)',
};

export const lightColors: Colors = {
  ...constant,
  background: '#F8FAFC',
  card: '#FFFFFF',
  raised: '#EEF2FF',
  text: '#0F172A',
  line: '#DBEAFE',
  track: '#E2E8F0',
  accent: '#4F46E5',
  good: '#047857',
  warning: '#B45309',
  bad: '#BE123C',
  quiet: '#5B6B82',
  tint: {accent: '#EAE9FC', good: '#E1F0EB', warning: '#FCF2E8', bad: '#FAE7EB', quiet: '#ECEFF3'},
  edge: {accent: '#BDB9F5', good: '#9FCBBD', warning: '#E3BD9F', bad: '#E7A5B5', quiet: '#CBD5E1'},
};

export const darkColors: Colors = {
  ...constant,
  background: '#0F172A',
  card: '#1E293B',
  raised: '#334155',
  text: '#F1F5F9',
  line: '#2B3A5C',
  track: '#334155',
  accent: '#A5B4FC',
  good: '#34D399',
  warning: '#FBBF24',
  bad: '#FB7185',
  quiet: '#94A3B8',
  tint: {accent: '#2D3754', good: '#1E3B44', warning: '#393833', bad: '#3B3044', quiet: '#2B374A'},
  edge: {accent: '#556096', good: '#26735F', warning: '#7D672D', bad: '#82485B', quiet: '#475569'},
};
