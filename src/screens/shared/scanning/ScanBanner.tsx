import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text, Touchable, type Action} from '../../../components';
import {fonts, radius, size, space, useTheme} from '../../../theme';

export type Banner = {tone: 'good' | 'warning' | 'bad'; text: string; action?: Action};

/** What the last scan did. It lies on the camera picture. */
export function ScanBanner({tone, text, action}: Banner): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={[styles.banner, {backgroundColor: colors[`${tone}Fill`]}]}>
      <Text tone="onFill" aria-live="polite" numberOfLines={2} style={styles.text}>
        {text}
      </Text>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="strong" tone="onFill" style={styles.capitals}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.button,
  },
  text: {
    flex: 1,
    paddingLeft: space.page,
    fontFamily: fonts.semiBold,
    fontSize: 14,
    lineHeight: 18,
  },
  action: {minHeight: size.touch, justifyContent: 'center', paddingHorizontal: space.page},
  capitals: {textTransform: 'uppercase'},
});
