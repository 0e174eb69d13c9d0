import {accounts} from './001-accounts';
import {sync} from './002-sync';
import {catalogue} from './003-catalogue';
import {stock} from './004-stock';
import {purchasing} from './005-purchasing';

/** Run in the order of their names. A released migration is never edited. */
export const migrations: Record<string, string> = {
  '001-accounts': accounts,
  '002-sync': sync,
  '003-catalogue': catalogue,
  '004-stock': stock,
  '005-purchasing': purchasing,
};
