import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {Storage} from './Device';

export const storage: Storage = createAsyncStorage('draybook');
