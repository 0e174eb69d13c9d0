// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {en} from './en';
import {es} from './es';

export const languages = ['en', 'es'] as const;
export type Language = (typeof languages)[number];

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources: {en: {translation: en}, es: {translation: es}},
  lng: 'en',
  fallbackLng: 'en',
  supportedLngs: languages,
  initAsync: false,
  interpolation: {escapeValue: false},
});
