import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {useTheme} from '../theme';

export function Spinner(): ReactElement {
  const {colors} = useTheme();
  const {t} = useTranslation();
  return <ActivityIndicator aria-label={t('kit.loading')} color={colors.accent} />;
}
