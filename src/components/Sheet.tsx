import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {space} from '../theme';
import {FormScroll} from './FormScroll';
import {SheetFrame, type SheetFrameProps} from './SheetFrame';

type Props = Omit<SheetFrameProps, 'tall'>;

/** A bottom sheet that is open for as long as it is mounted. */
export function Sheet({children, ...frame}: Props): ReactElement {
  return (
    <SheetFrame {...frame}>
      <FormScroll style={styles.scroll} contentStyle={styles.content}>
        {children}
      </FormScroll>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  scroll: {flexGrow: 0},
  content: {gap: space.gap, paddingHorizontal: space.page, paddingVertical: space.gap},
});
