import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import {TabActions} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {CountBadge, Icon, Text, Touchable} from '../components';
import {useKeyboardOpen} from '../components/useKeyboardOpen';
import {useRole} from '../hooks/workspace';
import {fonts, makeStyles, radius, space} from '../theme';
import {tabsFor, useBadge, type NamedList} from './listsFor';

type TabProps = {list: NamedList; isSelected: boolean; onPress(): void};

function TabButton({list, isSelected, onPress}: TabProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const tone = isSelected ? 'accent' : 'quiet';
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      label={t(list.title)}
      onPress={onPress}
      style={styles.tab}>
      <View style={[styles.pill, isSelected && styles.selected]}>
        <Icon name={list.icon} size={24} tone={tone} />
        <CountBadge count={useBadge(list)} style={styles.badge} />
      </View>
      <Text tone={tone} numberOfLines={1} adjustsFontSizeToFit style={styles.label}>
        {t(list.title)}
      </Text>
    </Touchable>
  );
}

export function TabBar({state, navigation, insets}: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const tabs = tabsFor(useRole());
  if (useKeyboardOpen()) return null;
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: Math.max(insets.bottom, space.sm)}]}>
      {tabs.map(list => (
        <TabButton
          key={list.name}
          list={list}
          isSelected={state.routes[state.index]?.name === list.name}
          onPress={() => navigation.dispatch(TabActions.jumpTo(list.name))}
        />
      ))}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.card,
  },
  tab: {flex: 1, alignItems: 'center', gap: 2, paddingHorizontal: 3},
  pill: {width: 56, height: 32, alignItems: 'center', justifyContent: 'center'},
  selected: {borderRadius: radius.button, backgroundColor: colors.raised},
  badge: {position: 'absolute', top: -3, right: 0},
  label: {fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 15},
}));
