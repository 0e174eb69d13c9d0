import type {ReactElement} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {space} from '../theme';
import {Icon, type IconName} from './Icon';
import {InputBox} from './InputBox';
import {Text} from './Text';

export type FieldFaceProps = {
  /** What is chosen, in words. */
  text: string | undefined;
  placeholder: string;
  icon?: IconName;
  chevron?: boolean;
  invalid: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** The look of a field whose value is picked rather than typed. */
export function FieldFace({
  text,
  placeholder,
  chevron = false,
  style,
  ...box
}: FieldFaceProps): ReactElement {
  return (
    <InputBox {...box} style={[chevron && styles.withChevron, style]}>
      <Text tone={text ? 'text' : 'quiet'} style={styles.text}>
        {text ?? placeholder}
      </Text>
      {chevron && !box.disabled && <Icon name="chevron-down" />}
    </InputBox>
  );
}

const styles = StyleSheet.create({
  withChevron: {paddingRight: space.sm},
  text: {flex: 1, paddingVertical: space.xs},
});
