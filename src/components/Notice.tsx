import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space, useTheme, type Tone} from '../theme';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';
import {useAnnouncement} from './useAnnouncement';

type Props = {
  title: string;
  detail?: string | null;
  tone?: Tone;
  icon?: IconName;
  onPress?(): void;
  /** What the user can do about it, such as a Checkbox or a ButtonRow. */
  children?: ReactNode;
};

const usualIcons: Record<Tone, IconName> = {
  accent: 'information-outline',
  good: 'check-circle',
  warning: 'alert',
  bad: 'alert-circle',
  quiet: 'information-outline',
};

export function Notice({
  title,
  detail,
  tone = 'accent',
  icon = usualIcons[tone],
  onPress,
  children,
}: Props): ReactElement {
  const {colors} = useTheme();
  useAnnouncement(tone === 'bad' ? title : null);
  const message = (
    <>
      <Icon name={icon} size={24} tone={tone} />
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        {!!detail && <Text variant="detail">{detail}</Text>}
      </View>
    </>
  );

  return (
    <View
      style={[styles.notice, {backgroundColor: colors.tint[tone], borderColor: colors.edge[tone]}]}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.head}>
          {message}
          <Icon name="chevron-right" tone={tone} />
        </Touchable>
      ) : (
        <View accessible role={tone === 'bad' ? 'alert' : undefined} style={styles.head}>
          {message}
        </View>
      )}
      {Children.toArray(children).length > 0 && <View style={styles.body}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {borderWidth: 1, borderRadius: radius.button},
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: 14,
    paddingVertical: space.gap,
  },
  words: {flex: 1},
  body: {gap: space.xs, paddingHorizontal: 14, paddingBottom: 10},
});
