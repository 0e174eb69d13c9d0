import type {en} from '../en';
import {accounts} from './accounts';
import {approvals} from './approvals';
import {buying} from './buying';
import {cash} from './cash';
import {catalogue} from './catalogue';
import {corrections} from './corrections';
import {counting} from './counting';
import {customers} from './customers';
import {deliveries} from './deliveries';
import {downloads} from './downloads';
import {empties} from './empties';
import {home} from './home';
import {imports} from './imports';
import {kit} from './kit';
import {money} from './money';
import {notices} from './notices';
import {orders} from './orders';
import {photos} from './photos';
import {purchasing} from './purchasing';
import {reports} from './reports';
import {returns} from './returns';
import {scanning} from './scanning';
import {shell} from './shell';
import {stock} from './stock';
import {sync} from './sync';
import {transfers} from './transfers';
import {vans} from './vans';

export const es: typeof en = {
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
  buying,
  imports,
  transfers,
  customers,
  orders,
  money,
  corrections,
  cash,
  returns,
  deliveries,
  vans,
  empties,
  approvals,
  notices,
  reports,
  downloads,
  problems: {
    ...sync.problems,
    ...catalogue.problems,
    ...imports.problems,
    ...stock.problems,
    ...purchasing.problems,
    ...buying.problems,
    ...transfers.problems,
    ...customers.problems,
    ...orders.problems,
    ...money.problems,
    ...corrections.problems,
    ...cash.problems,
    ...deliveries.problems,
    ...vans.problems,
    ...approvals.problems,
  },
  problemLines: {...stock.problemLines, ...purchasing.problemLines, ...transfers.problemLines},
};
