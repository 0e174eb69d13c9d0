import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {makeStyles, radius} from '../theme';
import type {IconName} from './Icon';
import {IconButton} from './IconButton';
import {Row} from './Row';
import {Text} from './Text';

export type HeaderAction = {icon: IconName; label: string; onPress(): unknown};

export type HeaderProps = {
  title: string;
  subtitle?: string;
  /** The colour of a dot before the subtitle, which says the same in words. */
  status?: 'good' | 'warning';
  leading?: 'menu' | 'back' | 'close';
  onLeadingPress?(): void;
  actions?: HeaderAction[];
};

const leadingIcons = {menu: 'menu', back: 'arrow-left', close: 'close'} as const;

export function Header({
  title,
  subtitle,
  status,
  leading,
  onLeadingPress,
  actions = [],
}: HeaderProps): ReactElement {
  const styles = useStyles();
  const {t} = useTranslation();
  const insets = useSafeAreaInsets();
  const safeArea = {paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right};

  return (
    <View style={[styles.header, safeArea]}>
      <View style={styles.bar}>
        {leading && onLeadingPress && (
          <IconButton
            icon={leadingIcons[leading]}
            label={t(`kit.${leading}`)}
            tone="onFill"
            onPress={onLeadingPress}
          />
        )}
        <View style={[styles.titles, !leading && styles.titlesAtEdge]}>
          <Text
            role="heading"
            variant="strong"
            tone="onFill"
            numberOfLines={2}
            style={styles.title}>
            {title}
          </Text>
          {!!subtitle && (
            <Row gap={6}>
              {status && <View style={[styles.dot, styles[status]]} />}
              <Text variant="detail" tone="onFill" numberOfLines={1} style={styles.subtitle}>
                {subtitle}
              </Text>
            </Row>
          )}
        </View>
        {actions.map(action => (
          <IconButton key={action.label} tone="onFill" {...action} />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  header: {backgroundColor: colors.fill},
  bar: {minHeight: 60, flexDirection: 'row', alignItems: 'center', padding: 7},
  titles: {flex: 1, paddingHorizontal: 5},
  titlesAtEdge: {paddingLeft: 9},
  title: {letterSpacing: 1.3, textTransform: 'uppercase'},
  subtitle: {flexShrink: 1, fontSize: 12, lineHeight: 16},
  dot: {width: 8, height: 8, borderRadius: radius.round},
  good: {backgroundColor: colors.goodOnFill},
  warning: {backgroundColor: colors.warningOnFill},
}));
