import type {Product} from '@draybook/domain';
import {fetchTexts} from '../../preview/devApi';
import type {Phone, Shot} from '../Shot';
import {tellPhone} from '../tellPhone';

async function openTask(phone: Phone, store = 'The Copper Kettle'): Promise<void> {
  await phone.go('Deliveries');
  await phone.tap(store);
}

async function typeCode({page}: Phone, digits: string): Promise<void> {
  for (const [index, digit] of [...digits].entries()) {
    await page.getByTestId(`otp_input_${index}`).fill(digit);
  }
}

async function tryCode(phone: Phone, code: string): Promise<void> {
  await typeCode(phone, code);
  await phone.tap(phone.t('deliveries.code.confirm'));
}

async function lastCode({page}: Phone): Promise<string> {
  const texts = await fetchTexts(new URL(page.url()).searchParams.get('server')!);
  return texts.at(-1)!.body.slice(0, 6);
}

async function withoutLocation(phone: Phone): Promise<void> {
  await phone.deny('backgroundLocation', 'denied');
  await phone.go('Deliveries');
}

/** Scans one case of an order's first product, and returns its second. */
async function startPicking(phone: Phone): Promise<Product> {
  const order = (await phone.rows('orders')).find(({status}) => status === 'submitted')!;
  const products = await phone.rows('products');
  const [first, second] = order.lines.map(line => products.find(({id}) => id === line.productId)!);
  await phone.go('Picking', {orderId: order.id});
  await phone.scan(first!.caseBarcodes[0]!.barcode);
  return second!;
}

async function openFromDispatch(
  phone: Phone,
  stage: 'failed' | 'onTheRoad',
  store: string,
): Promise<void> {
  await phone.go('Dispatch');
  await phone.page.getByRole('radio', {name: phone.t(`deliveries.stages.${stage}`)}).click();
  await phone.tap(store);
}

/** The demo's only driver has work, so this phone alone is told that all of it is gone. */
async function withoutDeliveries(phone: Phone): Promise<void> {
  const deliveries = (await phone.rows('deliveries')).map(({id}) => id);
  await tellPhone(phone, {removed: {deliveries}});
  await phone.go('Deliveries');
}

const officeShots: Shot[] = [
  {name: 'dispatch', role: 'keeper', open: phone => phone.go('Dispatch')},
  {name: 'dispatch-empty', role: 'newcomer', open: phone => phone.go('Dispatch')},
  {name: 'picking', role: 'keeper', open: startPicking},
  {
    name: 'picking-line',
    role: 'keeper',
    open: async phone => phone.tap((await startPicking(phone)).name),
  },
  {
    name: 'picking-short',
    role: 'keeper',
    async open(phone): Promise<void> {
      await startPicking(phone);
      await phone.tap(phone.t('deliveries.picking.assign'));
    },
  },
  {
    name: 'picking-driver',
    role: 'keeper',
    async open(phone): Promise<void> {
      await startPicking(phone);
      await phone.tap(phone.t('shell.moreActions'));
      await phone.tap(phone.t('deliveries.picking.everything'));
      await phone.tap(phone.t('counting.replaceCount'));
      await phone.tap(phone.t('deliveries.picking.assign'));
    },
  },
  {
    name: 'failed',
    role: 'keeper',
    open: phone => openFromDispatch(phone, 'failed', 'Park Tennis Club'),
  },
  {
    name: 'last-seen',
    role: 'manager',
    open: phone => openFromDispatch(phone, 'onTheRoad', 'The Copper Kettle'),
  },
];

const driverSteps: Record<string, Shot['open']> = {
  deliveries: withoutLocation,
  'deliveries-empty': withoutDeliveries,
  async location(phone) {
    await withoutLocation(phone);
    await phone.tap(phone.t('deliveries.location.share'));
  },
  async 'location-off'(phone) {
    await openTask(phone);
    await phone.page.evaluate(() => window.standIns.tracking.turnLocationOff('declines'));
    await phone.tap(phone.t('deliveries.location.off'));
  },
  task: openTask,
  async 'takes-less'(phone) {
    await openTask(phone);
    await phone.tap(phone.t('deliveries.less.open'));
    const label = `Harbour Lager 330 ml, ${phone.t('counting.loose')}`;
    await phone.tap(phone.t('kit.less', {label}));
  },
  cancelled: phone => phone.tap(phone.t('deliveries.cancelledFor', {store: 'Summit Bottle Shop'})),
  async 'code-offline'(phone) {
    await openTask(phone);
    await phone.offline();
    await phone.tap(phone.t('deliveries.code.send'));
  },
  async 'sign-off'(phone) {
    await openTask(phone);
    await phone.tap(phone.t('deliveries.code.send'));
    await tryCode(phone, '000000');
    await typeCode(phone, '407');
  },
  async 'sign-off-locked'(phone) {
    await openTask(phone);
    await phone.tap(phone.t('deliveries.code.enter'));
    for (const digit of '1234') await tryCode(phone, digit.repeat(6));
  },
  async photo(phone) {
    await openTask(phone);
    await phone.tap(phone.t('deliveries.photo.byPhoto'));
    await phone.tap(phone.t('photos.take'));
  },
  'photo-waiting': phone => openTask(phone, 'Lock Lane Market'),
  async signed(phone) {
    await openTask(phone, 'Willow Café');
    await phone.tap(phone.t('deliveries.code.send'));
    await tryCode(phone, await lastCode(phone));
  },
  async 'deliveries-signed'(phone) {
    await phone.go('Deliveries');
    await phone.tap(phone.t('deliveries.filters.signed'));
  },
};

export const shots: Shot[] = [
  ...officeShots,
  ...Object.entries(driverSteps).map(([name, open]): Shot => ({name, role: 'driver', open})),
];
