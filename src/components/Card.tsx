import type {ReactElement, ReactNode} from 'react';
import {View, type StyleProp, type ViewStyle} from 'react-native';
import {makeStyles, radius, space, useTheme, type Tone} from '../theme';
import {Touchable} from './Touchable';

type Props = {
  children: ReactNode;
  onPress?(): void;
  /** The accessible name of a card that can be pressed. Without it, its text is read. */
  label?: string;
  /** Colours the border, for the line in hand or one with a problem. */
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
};

export function Card({children, onPress, label, tone, style}: Props): ReactElement {
  const styles = useStyles();
  const {colors} = useTheme();
  // The shadow thickens the border without moving what is inside.
  const outline = tone && {borderColor: colors[tone], boxShadow: `0 0 0 0.75px ${colors[tone]}`};
  const look = [styles.card, outline, style];

  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Touchable label={label} onPress={onPress} style={look}>
      {children}
    </Touchable>
  );
}

const useStyles = makeStyles(({colors}) => ({
  card: {
    gap: 10,
    paddingHorizontal: space.page,
    paddingVertical: 14,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
