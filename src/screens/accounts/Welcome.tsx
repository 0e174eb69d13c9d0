import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Image, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import logo from '../../assets/logo.png';
import {Page, Text} from '../../components';
import {useKeyboardOpen} from '../../components/useKeyboardOpen';
import {makeStyles, radius, space} from '../../theme';

type Props = {children?: ReactNode; footer?: ReactNode};

/** The frame of the screens that come before Home. */
export function Welcome({children, footer}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top;
  const isKeyboardOpen = useKeyboardOpen();

  const head = (
    <View style={[styles.head, {paddingTop}]}>
      {!isKeyboardOpen && (
        <View style={styles.brand}>
          <Image source={logo} aria-hidden style={styles.logo} />
          <Text role="heading" variant="display" tone="onFill">
            Draybook
          </Text>
          <Text tone="onFill" align="center" style={styles.tagline}>
            {t('accounts.tagline')}
          </Text>
        </View>
      )}
    </View>
  );
  return (
    <Page header={head} footer={footer}>
      {children}
    </Page>
  );
}

const useStyles = makeStyles(({colors}) => ({
  head: {
    borderBottomLeftRadius: radius.sheet,
    borderBottomRightRadius: radius.sheet,
    backgroundColor: colors.fill,
  },
  brand: {alignItems: 'center', gap: space.xs, padding: space.xl},
  tagline: {maxWidth: 220},
  logo: {width: 112, height: 112},
}));
