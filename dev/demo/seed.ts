import {findUserByEmail} from '../../server/src/accounts/users';
import type {Services} from '../../server/src/services';
import {clientsOf} from '../client';
import {found, foundWithStaff} from '../logins';
import {seedCatalogue} from './catalogue';
import {Demo} from './Demo';
import {demoPerson} from './people';
import {seedPurchasing} from './purchasing';

/** Makes the demo company through the real commands, dated from today. */
export async function seedDemoOnce(services: Services, serverUrl: string): Promise<void> {
  if (await findUserByEmail(services.db, demoPerson('manager').email)) return;

  const place = {currency: 'USD', timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone};
  await found(services, {name: 'Fresh Start Drinks', ...place}, demoPerson('newcomer'));
  const logins = await foundWithStaff(services, {name: 'Northgate Drinks', ...place}, demoPerson);

  const demo = new Demo(services, clientsOf(serverUrl, logins), place.timeZone);
  await seedCatalogue(demo);
  await seedPurchasing(demo);
}
