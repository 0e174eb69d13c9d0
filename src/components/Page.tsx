import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactElement, type ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, space} from '../theme';
import {fabClearance} from './Fab';
import {FormScroll} from './FormScroll';
import {PullToRefresh} from './PullToRefresh';
import {Typos} from './Typos';
import {useKeyboardOpen} from './useKeyboardOpen';

type Props = {
  children?: ReactNode;
  header?: ReactNode;
  footer?: ReactNode;
  fab?: ReactNode;
  /** Turn it off around a List or a camera. The page then adds no margin or gap either. */
  scroll?: boolean;
  refreshing?: boolean;
  onRefresh?(): void;
};

/** The frame of a screen. It must start at the top of the window to measure the keyboard. */
export function Page({
  children,
  header,
  footer,
  fab,
  scroll = true,
  refreshing = false,
  onRefresh,
}: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const isKeyboardOpen = useKeyboardOpen();
  const sides = {paddingLeft: insets.left, paddingRight: insets.right};
  const paddingBottom = isAboveTabBar || isKeyboardOpen ? 0 : insets.bottom;

  return (
    // Android needs the padding too: an edge-to-edge window isn't resized for the keyboard.
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <Typos>
        {header}
        <View style={[styles.body, sides]}>
          {scroll ? (
            <FormScroll
              contentStyle={[styles.content, !!fab && styles.aboveFab]}
              refreshControl={
                onRefresh && <PullToRefresh refreshing={refreshing} onRefresh={onRefresh} />
              }>
              {children}
            </FormScroll>
          ) : (
            children
          )}
          {fab}
        </View>
        <View style={[!!footer && styles.footer, sides, {paddingBottom}]}>{footer}</View>
      </Typos>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({colors}) => ({
  page: {flex: 1, backgroundColor: colors.background},
  body: {flex: 1},
  content: {padding: space.page, gap: space.gap},
  aboveFab: {paddingBottom: fabClearance},
  footer: {backgroundColor: colors.card},
}));
