import type {VanLoad} from '@draybook/domain';
import {fillCases} from '../lines';
import type {Phone, Shot} from '../Shot';
import {cola, countCaseLess, lager, scanCases} from './stock';

async function openLoad(phone: Phone, isWanted: (load: VanLoad) => boolean): Promise<void> {
  await phone.go('VanLoad', {id: (await phone.rows('vanLoads')).find(isWanted)?.id});
}

function openPending(phone: Phone): Promise<void> {
  return openLoad(phone, load => load.status === 'pending');
}

async function scanPending(phone: Phone): Promise<void> {
  await openPending(phone);
  await phone.tap(phone.t('vans.scan'));
  await scanCases(phone, cola, 2);
  await scanCases(phone, lager, 3);
}

function startUnload(phone: Phone): Promise<void> {
  return phone.go('VanLoadForm', {initial: {direction: 'unload'}});
}

async function withdrawOffline(phone: Phone): Promise<void> {
  await phone.offline();
  await openPending(phone);
  await phone.tap(phone.t('vans.withdraw'));
  await phone.tap(phone.t('vans.confirmWithdraw'));
}

async function countVanAsEmpty(phone: Phone): Promise<void> {
  // A count leaves out what is on a pending load.
  await withdrawOffline(phone);
  await phone.tap(phone.t('kit.back'));
  await phone.go('Van');
  await phone.tap(phone.t('vans.count'));
  await phone.tap(phone.t('counting.review'));
  await phone.tap(phone.t('stock.counts.reasons.routine'));
  await phone.tap(phone.t('stock.counts.uncounted.none'));
  await phone.tap(phone.t('stock.counts.post'));
  await phone.tap(phone.t('kit.done'));
}

export const shots: Shot[] = [
  {name: 'van', role: 'driver', open: phone => phone.go('Van')},
  {
    name: 'van-end',
    role: 'driver',
    async open(phone) {
      await phone.go('Van');
      await phone.page.getByText(phone.t('vans.recent')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'van-deliveries',
    role: 'driver',
    open: phone => phone.go('Van').then(() => phone.tap(phone.t('vans.apart'))),
  },
  {name: 'van-empty', role: 'driver', open: countVanAsEmpty},
  {name: 'load-form-empty', role: 'driver', open: phone => phone.go('VanLoadForm')},
  {
    name: 'load-form',
    role: 'keeper',
    async open(phone) {
      await phone.go('VanLoadForm');
      await phone.tap(phone.t('vans.repeatLast'));
      await fillCases(phone, lager, '50');
    },
  },
  {name: 'unload-form', role: 'driver', open: startUnload},
  {name: 'load-waiting', role: 'driver', open: openPending},
  {
    name: 'unload-approved',
    role: 'driver',
    open: phone => openLoad(phone, load => load.rest === 'missing'),
  },
  {name: 'loads', role: 'keeper', open: phone => phone.go('VanLoads')},
  {name: 'check', role: 'keeper', open: openPending},
  {name: 'check-count', role: 'keeper', open: scanPending},
  {
    name: 'check-compared',
    role: 'keeper',
    open: phone => scanPending(phone).then(() => phone.tap(phone.t('vans.compare'))),
  },
  {
    name: 'check-short-unload',
    role: 'keeper',
    async open(phone) {
      await phone.offline();
      await startUnload(phone);
      for (const key of ['submit', 'scan', 'countsMatch'] as const)
        await phone.tap(phone.t(`vans.${key}`));
      await countCaseLess(phone, cola);
      await phone.tap(phone.t('vans.compare'));
      await phone.tap(phone.t('vans.rests.missing'));
    },
  },
  {name: 'withdrawn', role: 'driver', open: withdrawOffline},
  {name: 'loads-empty', role: 'newcomer', open: phone => phone.go('VanLoads')},
];
