import type {DrawerContentComponentProps} from '@react-navigation/drawer';
import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {Fragment, memo, useCallback, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CountBadge, Icon, Text, Touchable} from '../components';
import {useAppSelector, useRole} from '../hooks/workspace';
import {drawerSections} from '../screens/shared/Area';
import {fonts, makeStyles, radius, size, space} from '../theme';
import {DrawerHead} from './DrawerHead';
import {listsFor, useBadge, type NamedList} from './listsFor';

type ItemProps = {list: NamedList; isSelected: boolean; onOpen(name: string): void};

/** The menu renders with every step of navigation, also while it is closed. */
const DrawerItem = memo(function DrawerItem({
  list,
  isSelected,
  onOpen,
}: ItemProps): ReactElement | null {
  const {t} = useTranslation();
  const styles = useStyles();
  const waiting = useBadge(list);
  const isUsed = useAppSelector(state => list.selectIsUsed?.(state) ?? true);
  if (!isUsed) return null;
  return (
    <Touchable
      role="menuitem"
      label={t(list.title)}
      onPress={() => onOpen(list.name)}
      style={[styles.item, isSelected && styles.selected]}>
      <Icon name={list.icon} size={24} tone={isSelected ? 'accent' : 'quiet'} />
      <Text tone={isSelected ? 'accent' : 'text'} style={styles.label}>
        {t(list.title)}
      </Text>
      <CountBadge count={waiting} />
    </Touchable>
  );
});

export function DrawerMenu({state, navigation}: DrawerContentComponentProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + space.gap;
  const lists = listsFor(useRole());
  const selected = (state.routes[0] && getFocusedRouteNameFromRoute(state.routes[0])) ?? 'Home';

  const open = useCallback(
    (screen: string): void => {
      navigation.navigate('Tabs', {screen});
      navigation.closeDrawer();
    },
    [navigation],
  );

  return (
    <>
      <DrawerHead />
      <ScrollView role="menu" contentContainerStyle={[styles.items, {paddingBottom}]}>
        {drawerSections.map(section => {
          const inSection = lists.filter(list => list.section === section);
          return (
            <Fragment key={section}>
              {section !== 'top' && inSection.length > 0 && (
                <Text variant="label" style={styles.section}>
                  {t(`shell.sections.${section}`)}
                </Text>
              )}
              {inSection.map(list => (
                <DrawerItem
                  key={list.name}
                  list={list}
                  isSelected={list.name === selected}
                  onOpen={open}
                />
              ))}
            </Fragment>
          );
        })}
      </ScrollView>
    </>
  );
}

const useStyles = makeStyles(({colors}) => ({
  items: {padding: space.gap},
  section: {marginTop: space.page, marginBottom: space.xs, marginLeft: space.gap},
  item: {
    minHeight: size.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingHorizontal: space.gap,
    borderRadius: radius.input,
  },
  selected: {backgroundColor: colors.raised},
  label: {flex: 1, fontFamily: fonts.semiBold},
}));
