import type {ReactElement} from 'react';
import {View} from 'react-native';
import {makeStyles} from '../theme';

export function Divider(): ReactElement {
  const styles = useStyles();
  return <View style={styles.line} />;
}

const useStyles = makeStyles(({colors}) => ({
  line: {height: 1, backgroundColor: colors.line},
}));
