import {StyleSheet, type TextStyle} from 'react-native';
import {fonts} from './tokens';

function face(fontFamily: string, fontSize: number, lineHeight: number): TextStyle {
  return {fontFamily, fontSize, lineHeight, fontVariant: ['tabular-nums']};
}

export const typography = StyleSheet.create({
  body: face(fonts.regular, 15, 21),
  strong: {...face(fonts.bold, 15, 20), letterSpacing: -0.1},
  detail: face(fonts.regular, 13, 18),
  detailStrong: face(fonts.semiBold, 13, 18),
  label: {...face(fonts.bold, 11, 15), letterSpacing: 0.6, textTransform: 'uppercase'},
  figure: face(fonts.bold, 22, 28),
  // Inter's tabular figures come with a wide hyphen, which splits "GR-0207" at this size.
  title: {fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3},
  display: {...face(fonts.bold, 34, 40), letterSpacing: -0.5},
});

export type TextVariant = keyof typeof typography;
