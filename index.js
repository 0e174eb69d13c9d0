// Hermes lacks crypto.getRandomValues, which uuid needs, and Intl.PluralRules, which i18next needs.
import 'react-native-get-random-values';
import 'intl-pluralrules';

import {createElement} from 'react';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {phoneDevice} from './src/device/phoneDevice';

function Draybook() {
  return createElement(App, {device: phoneDevice});
}

AppRegistry.registerComponent(appName, () => Draybook);
