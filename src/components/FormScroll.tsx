import {useEffect, useRef, useState, type ReactElement, type ReactNode} from 'react';
import {
  ScrollView,
  StyleSheet,
  TextInput,
  View,
  type RefreshControlProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useKeyboardOpen} from './useKeyboardOpen';

type Props = {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
  contentStyle: StyleProp<ViewStyle>;
  refreshControl?: ReactElement<RefreshControlProps>;
};

/** Room under the focused input for its error or hint. */
const clearance = 40;

/** A scroll view that brings the focused input back into sight once the keyboard has shrunk it. */
export function FormScroll({children, style, contentStyle, refreshControl}: Props): ReactElement {
  const scroll = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);
  const [visibleHeight, setVisibleHeight] = useState(0);
  const isKeyboardOpen = useKeyboardOpen();

  useEffect(() => {
    if (!isKeyboardOpen || !content.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const y = top + height + clearance - visibleHeight;
        if (y > offset.current) scroll.current?.scrollTo({y});
      },
    );
  }, [isKeyboardOpen, visibleHeight]);

  return (
    <ScrollView
      ref={scroll}
      style={style}
      contentContainerStyle={styles.fill}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      scrollEventThrottle={32}
      onScroll={event => {
        offset.current = event.nativeEvent.contentOffset.y;
      }}
      onLayout={event => setVisibleHeight(event.nativeEvent.layout.height)}>
      <View ref={content} collapsable={false} style={[styles.fill, contentStyle]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  fill: {flexGrow: 1},
});
