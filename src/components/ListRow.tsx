import type {ReactElement, ReactNode} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import {size, space, type Tone} from '../theme';
import {withUnitAttached} from '../utils/withUnitAttached';
import {Icon, type IconName} from './Icon';
import {IconBox} from './IconBox';
import {Text} from './Text';
import {Touchable} from './Touchable';

type Props = {
  title: string;
  detail?: string | null;
  icon?: IconName;
  /** The tone of the icon's box. */
  tone?: Tone;
  /** Stands in place of the icon's box. */
  leading?: ReactNode;
  /** A string is set in bold. A row that can be pressed shows a chevron unless given this. */
  trailing?: ReactNode;
  onPress?(): void;
  /** The accessible name of a row that can be pressed. Without it, its text is read. */
  label?: string;
};

const NARROWEST_WORDS = 102;

/** It has no padding or ground of its own: put it in a Card or a RowGroup. */
export function ListRow({
  title,
  detail,
  icon,
  tone,
  leading,
  trailing,
  onPress,
  label,
}: Props): ReactElement {
  const end = trailing ?? (onPress && <Icon name="chevron-right" />);
  const content = (
    <>
      {leading ?? (icon && <IconBox icon={icon} tone={tone} />)}
      <View style={[styles.words, {flexBasis: NARROWEST_WORDS * PixelRatio.getFontScale()}]}>
        <Text variant="strong">{withUnitAttached(title)}</Text>
        {!!detail && <Text variant="detail">{withUnitAttached(detail)}</Text>}
      </View>
      {!!end && (
        <View style={styles.end}>
          {typeof end === 'string' ? (
            <Text variant="strong" align="right">
              {end}
            </Text>
          ) : (
            end
          )}
        </View>
      )}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable label={label} onPress={onPress} style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // A wide trailing part drops to a line of its own before the words get too narrow to read.
  row: {
    minHeight: size.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    columnGap: space.gap,
    rowGap: space.xs,
  },
  words: {flexGrow: 1, flexShrink: 1},
  end: {maxWidth: '100%'},
});
