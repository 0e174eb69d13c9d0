import {accounts} from './001-accounts';
import {sync} from './002-sync';
import {catalogue} from './003-catalogue';
import {stock} from './004-stock';
import {purchasing} from './005-purchasing';
import {transfers} from './006-transfers';
import {customers} from './007-customers';
import {sales} from './008-sales';
import {deliveries} from './009-deliveries';
import {vans} from './010-vans';
import {reports} from './011-reports';
import {keysAtCommit} from './012-keys-at-commit';
import {notices} from './013-notices';
import {stockFollowsGoods} from './014-stock';
import {dock} from './015-dock';
import {money} from './016-money';
import {access} from './017-access';
import {syncAcrossChanges} from './018-sync';
import {decimals} from './019-decimals';
import {movingIn} from './020-moving-in';
import {cases} from './021-cases';
import {buying} from './022-buying';
import {crates} from './023-crates';
import {days} from './024-days';
import {earlierTerms} from './025-earlier-terms';
import {pastTerms} from './026-past-terms';
import {replacedDrivers} from './027-replaced-drivers';
import {countIndex} from './028-count-index';

/** Run in the order of their names. A released migration is never edited. */
export const migrations: Record<string, string> = {
  '001-accounts': accounts,
  '002-sync': sync,
  '003-catalogue': catalogue,
  '004-stock': stock,
  '005-purchasing': purchasing,
  '006-transfers': transfers,
  '007-customers': customers,
  '008-sales': sales,
  '009-deliveries': deliveries,
  '010-vans': vans,
  '011-reports': reports,
  '012-keys-at-commit': keysAtCommit,
  '013-notices': notices,
  '014-stock': stockFollowsGoods,
  '015-dock': dock,
  '016-money': money,
  '017-access': access,
  '018-sync': syncAcrossChanges,
  '019-decimals': decimals,
  '020-moving-in': movingIn,
  '021-cases': cases,
  '022-buying': buying,
  '023-crates': crates,
  '024-days': days,
  '025-earlier-terms': earlierTerms,
  '026-past-terms': pastTerms,
  '027-replaced-drivers': replacedDrivers,
  '028-count-index': countIndex,
};
