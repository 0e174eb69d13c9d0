import type {ReactElement} from 'react';
import {RefreshControl, type RefreshControlProps} from 'react-native';
import {useTheme} from '../theme';

/** ScrollView hands its refresh control a style and children on Android, so all props pass on. */
export function PullToRefresh(props: RefreshControlProps): ReactElement {
  const {colors} = useTheme();
  return (
    <RefreshControl
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.card}
      {...props}
    />
  );
}
