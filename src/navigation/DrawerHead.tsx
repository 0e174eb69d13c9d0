import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Column, Icon, Text, Touchable} from '../components';
import {useName, useRole, useWorkspace} from '../hooks/workspace';
import {CompanySheet} from '../screens/accounts/CompanySheet';
import {makeStyles, radius, space} from '../theme';

export function DrawerHead(): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const {userId, company} = useWorkspace();
  const name = useName('members', userId);
  const role = useRole();
  const [isChoosing, setChoosing] = useState(false);

  return (
    <View style={[styles.head, {paddingTop: useSafeAreaInsets().top}]}>
      <Touchable
        label={t('accounts.changeCompany')}
        onPress={() => setChoosing(true)}
        style={styles.person}>
        <View style={styles.avatar}>
          <Icon name="account" size={30} tone="onFill" />
        </View>
        <Column grow gap={2}>
          <Text variant="strong" tone="onFill" numberOfLines={2} style={styles.name}>
            {name}
          </Text>
          <Text variant="detail" tone="onFill" numberOfLines={2}>
            {t(`accounts.roles.${role}`)} · {company.name}
          </Text>
        </Column>
        <Icon name="chevron-down" size={18} tone="onFill" />
      </Touchable>
      {isChoosing && <CompanySheet onClose={() => setChoosing(false)} />}
    </View>
  );
}

const useStyles = makeStyles(({colors}) => ({
  head: {borderBottomRightRadius: radius.sheet, backgroundColor: colors.fill},
  person: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    paddingVertical: space.lg,
    paddingHorizontal: space.page,
  },
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    backgroundColor: colors.veil,
  },
  name: {fontSize: 17, lineHeight: 22},
}));
