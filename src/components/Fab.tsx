import type {ReactElement} from 'react';
import {View} from 'react-native';
import {makeStyles, radius, size, space} from '../theme';
import {Button} from './Button';
import type {IconName} from './Icon';

type Props = {label: string; icon?: IconName; onPress(): void};

/** The room that content leaves at its end, so that its last row scrolls clear of the button. */
export const fabClearance = size.button + 2 * space.page;

export function Fab({label, icon = 'plus', onPress}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.fab}>
      <Button label={label} icon={icon} onPress={onPress} />
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  fab: {
    position: 'absolute',
    right: space.page,
    bottom: space.page,
    maxWidth: '85%',
    borderRadius: radius.button,
    boxShadow: `0 6px 16px ${colors.glow}`,
  },
}));
