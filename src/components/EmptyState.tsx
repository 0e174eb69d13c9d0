import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {space, type Tone} from '../theme';
import {Button, type Action} from './Button';
import {Column} from './Column';
import type {IconName} from './Icon';
import {IconBox} from './IconBox';
import {Text} from './Text';

type Props = {icon: IconName; title: string; text?: string; tone?: Tone; action?: Action};

export function EmptyState({icon, title, text, tone, action}: Props): ReactElement {
  return (
    <View style={styles.state}>
      <IconBox icon={icon} tone={tone} size={96} />
      <Column gap={space.sm}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        {!!text && (
          <Text tone="quiet" align="center">
            {text}
          </Text>
        )}
      </Column>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.page,
    padding: space.lg,
  },
});
