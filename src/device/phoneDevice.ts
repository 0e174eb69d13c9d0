import {Linking, Platform} from 'react-native';
import {buzz} from './buzz';
import {DateDialog} from './DateDialog';
import {DateSheet} from './DateSheet';
import type {Device} from './Device';
import {download} from './download';
import {keepAwake} from './keepAwake';
import {locate} from './locate';
import {network} from './network';
import {permissions} from './permissions';
import {PhotoCamera} from './PhotoCamera';
import {photos} from './photos';
import {pickSpreadsheet} from './pickSpreadsheet';
import {Scanner} from './Scanner';
import {share} from './share';
import {signIn} from './signIn';
import {storage} from './storage';
import {tokenStore} from './tokenStore';
import {tracking} from './tracking';

export const phoneDevice: Device = {
  storage,
  tokenStore,
  network,
  signIn,
  permissions,
  Scanner,
  buzz,
  keepAwake,
  PhotoCamera,
  photos,
  locate,
  tracking,
  share,
  download,
  openUrl: url => Linking.openURL(url),
  pickSpreadsheet,
  DatePicker: Platform.OS === 'android' ? DateDialog : DateSheet,
};
