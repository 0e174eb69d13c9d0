import type {Tone} from '../../../theme';

export type Bar = {
  /** Under the bar: "Thu". */
  label: string;
  /** Beside its value, and different for each bar: "Thu 7 Jan". */
  title: string;
  value: number;
  tone?: Tone;
};
