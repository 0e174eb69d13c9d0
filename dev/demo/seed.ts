import {findUserByEmail} from '../../server/src/accounts/users';
import type {DevServer} from '../devServer';
import {found, foundWithStaff} from '../logins';
import {seedBuying} from './buying';
import {seedCatalogue} from './catalogue';
import {seedCustomers} from './customers';
import {Demo, type DemoClock} from './Demo';
import {seedEmpties} from './empties';
import {seedCorrections} from './money';
import {seedPastMonth} from './pastMonth';
import {demoPerson} from './people';
import {seedPurchasing} from './purchasing';
import {seedToday} from './today';

/** Makes the demo company through the real commands, dated from today. */
export async function seedDemoOnce(server: DevServer, clock: DemoClock): Promise<void> {
  const {services} = server;
  if (await findUserByEmail(services.db, demoPerson('manager').email)) return;

  const place = {
    country: 'US' as const,
    currency: 'USD',
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  };
  await found(services, {name: 'Fresh Start Drinks', ...place}, demoPerson('newcomer'));
  const logins = await foundWithStaff(
    services,
    {
      name: 'Northgate Drinks',
      address: '14 Cooperage Lane\nWashington, DC 20002',
      taxNumber: '00-1234567',
      ...place,
    },
    demoPerson,
  );

  const demo = new Demo(server, clock, logins, place.timeZone);
  for (const seed of [
    seedCatalogue,
    seedPurchasing,
    seedCustomers,
    seedPastMonth,
    seedCorrections,
    seedEmpties,
    seedBuying,
    seedToday,
  ])
    await seed(demo);
}
