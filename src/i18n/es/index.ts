import type {en} from '../en';
import {kit} from './kit';

export const es: typeof en = {
  kit,
};
