import type {ReactElement} from 'react';
import {View} from 'react-native';
import {makeStyles, space} from '../theme';
import {Button, type Action} from './Button';
import {Text} from './Text';

type Props = {title: string; action?: Action};

export function SectionTitle({title, action}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, action && styles.withButton]}>
      <View style={styles.mark} />
      <Text
        role="heading"
        variant="label"
        tone="text"
        style={[styles.title, action && styles.besideButton]}>
        {title}
      </Text>
      {action && <Button variant="plain" {...action} />}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingTop: space.xs},
  // The button is higher than the title, and reaches into the gaps around it.
  withButton: {marginVertical: -space.gap},
  besideButton: {paddingVertical: space.gap},
  mark: {width: 4, height: 14, borderRadius: 2, backgroundColor: colors.accent},
  title: {flex: 1, fontSize: 12, lineHeight: 16, letterSpacing: 1},
}));
