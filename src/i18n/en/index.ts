import {accounts} from './accounts';
import {catalogue} from './catalogue';
import {counting} from './counting';
import {home} from './home';
import {kit} from './kit';
import {photos} from './photos';
import {purchasing} from './purchasing';
import {scanning} from './scanning';
import {shell} from './shell';
import {stock} from './stock';
import {sync} from './sync';

export const en = {
  kit,
  shell,
  accounts,
  sync,
  home,
  scanning,
  counting,
  photos,
  catalogue,
  stock,
  purchasing,
  problems: {...sync.problems, ...catalogue.problems, ...stock.problems, ...purchasing.problems},
  problemLines: {...stock.problemLines, ...purchasing.problemLines},
};
