import {kit} from './kit';

export const en = {
  kit,
};
