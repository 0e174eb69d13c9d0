import {drinkNamed} from '../../demo/drinks';
import {addLines, fillCases} from '../lines';
import {rowNamed} from '../rowNamed';
import type {Phone, Shot} from '../Shot';

export const lager = 'Harbour Lager 330 ml';
export const cola = 'Brightside Cola 330 ml';

export function scanCases(phone: Phone, name: string, cases: number): Promise<void> {
  return phone.scan(`02${drinkNamed(name).caseBarcode}37${cases}`);
}

/** Takes one case off a line of the count that is open. */
export async function countCaseLess(phone: Phone, name: string): Promise<void> {
  const label = phone.t('counting.casesOf', {size: drinkNamed(name).caseSize});
  await phone.tap(name);
  await phone.tap(phone.t('kit.less', {label}));
  await phone.tap(phone.t('counting.saveLine'));
}

async function draftTransfer(phone: Phone): Promise<void> {
  await phone.go('TransferForm');
  await addLines(phone, [cola, lager]);
  await fillCases(phone, cola, '4');
  await fillCases(phone, lager, '50');
}

async function openTransfer(phone: Phone): Promise<void> {
  const transfers = await phone.rows('transfers');
  await phone.go('Transfer', {id: transfers.find(({status}) => status === 'sent')?.id});
}

async function reviewTransfer(phone: Phone): Promise<void> {
  await openTransfer(phone);
  await phone.tap(phone.t('transfers.receive'));
  await phone.tap(phone.t('purchasing.everythingArrived'));
  await countCaseLess(phone, lager);
  await phone.tap(phone.t('counting.review'));
}

async function countDepot(phone: Phone): Promise<void> {
  await phone.go('StockCounting', {
    warehouseId: (await rowNamed(phone, 'warehouses', 'East depot')).id,
  });
  await scanCases(phone, lager, 3);
  await scanCases(phone, cola, 4);
}

async function openDamaged(phone: Phone): Promise<void> {
  await phone.go('Stock');
  await phone.tap(phone.t('stock.damage.waitingText'));
}

const steps: Record<string, Shot['open']> = {
  stock: phone => phone.go('Stock'),
  'stock-coming': phone => phone.go('Stock').then(() => phone.tap('East depot')),
  damaged: openDamaged,
  async 'damage-note'(phone) {
    await phone.go('DamageNote', {id: (await phone.rows('damageNotes'))[0]?.id});
  },
  async 'van-count-review'(phone) {
    await phone.go('StockCounting', {
      warehouseId: (await rowNamed(phone, 'warehouses', 'Van 1')).id,
    });
    await scanCases(phone, cola, 4);
    await phone.tap(phone.t('counting.review'));
  },
  movements: async phone =>
    phone.go('Movements', {productId: (await rowNamed(phone, 'products', lager)).id}),
  async transfers(phone) {
    await draftTransfer(phone);
    await phone.tap(phone.t('kit.back'));
    await phone.go('Transfers');
  },
  'transfer-form': draftTransfer,
  transfer: openTransfer,
  async 'transfer-cancel'(phone) {
    await openTransfer(phone);
    await phone.tap(phone.t('transfers.cancel'));
  },
  async 'transfer-count'(phone) {
    await openTransfer(phone);
    await phone.tap(phone.t('transfers.receive'));
    await scanCases(phone, lager, 3);
  },
  'transfer-review': reviewTransfer,
  async 'transfer-loss'(phone) {
    await reviewTransfer(phone);
    await phone.offline();
    await phone.fill(phone.t('transfers.lossReason'), 'A case broke on the way');
    await phone.page.getByRole('button', {name: phone.t('transfers.receive')}).click();
    await phone.page.getByText(phone.t('shell.history')).waitFor();
  },
  counts: phone => phone.go('StockCounts'),
  async counting(phone) {
    await phone.go('StockCounting', {
      warehouseId: (await rowNamed(phone, 'warehouses', 'Main warehouse')).id,
    });
    await scanCases(phone, cola, 4);
  },
  'count-review': phone => countDepot(phone).then(() => phone.tap(phone.t('counting.review'))),
  count: async phone => phone.go('StockCount', {id: (await phone.rows('stockCounts'))[0]?.id}),
};

export const shots: Shot[] = [
  ...Object.entries(steps).map(([name, open]): Shot => ({name, role: 'keeper', open})),
  {name: 'transfers-empty', role: 'newcomer', open: phone => phone.go('Transfers')},
  {name: 'transfer-form-empty', role: 'newcomer', open: phone => phone.go('TransferForm')},
  {name: 'counts-empty', role: 'newcomer', open: phone => phone.go('StockCounts')},
  {name: 'warehouses', role: 'manager', open: phone => phone.go('Warehouses')},
  {
    name: 'van-form',
    role: 'manager',
    open: phone => phone.go('Warehouses').then(() => phone.tap('Van 1')),
  },
];
