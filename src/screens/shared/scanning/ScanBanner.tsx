import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text, Touchable, useAnnouncement, type Action} from '../../../components';
import {fonts, radius, size, space, useTheme} from '../../../theme';

export type Banner = {
  tone: 'good' | 'warning' | 'bad';
  text: string;
  /** What a screen reader says, when the text alone would be the same for the next scan. */
  spoken?: string;
  action?: Action;
};

/** What the last scan did. It lies on the camera picture. */
export function ScanBanner({tone, text, spoken = text, action}: Banner): ReactElement {
  const {colors} = useTheme();
  useAnnouncement(spoken);
  return (
    <View style={[styles.banner, {backgroundColor: colors[`${tone}Fill`]}]}>
      <Text tone="onFill" numberOfLines={2} style={styles.text}>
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
    paddingVertical: space.xs,
    fontFamily: fonts.semiBold,
    fontSize: 14,
    lineHeight: 18,
  },
  action: {minHeight: size.touch, justifyContent: 'center', paddingHorizontal: space.page},
  capitals: {textTransform: 'uppercase'},
});
