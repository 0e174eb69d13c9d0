import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Segmented} from '../../components';
import {useSettings} from '../../context/SettingsProvider';
import {languages} from '../../i18n';

export function LanguageChoice(): ReactElement {
  const {t} = useTranslation();
  const {language, change} = useSettings();
  return (
    <Segmented
      label={t('shell.language')}
      options={languages.map(value => ({value, label: t('shell.languageName', {lng: value})}))}
      value={language}
      onChange={chosen => void change({language: chosen})}
    />
  );
}
