import type {Phone, Shot} from '../Shot';

async function openBrewery(phone: Phone): Promise<void> {
  const suppliers = await phone.rows('suppliers');
  await phone.go('Supplier', {id: suppliers.find(({name}) => name === 'Harbour Brewing')?.id});
}

async function openExchange(phone: Phone): Promise<void> {
  const receipts = await phone.rows('receipts');
  await phone.go('Receipt', {id: receipts.find(({handedBack}) => handedBack.length > 0)?.id});
}

const atTheDock: Record<string, Shot['open']> = {
  warehouse: phone => phone.go('Empties'),
  async 'count-form'(phone) {
    await phone.go('Empties');
    await phone.tap(phone.t('empties.startCount'));
    await phone.fill('Crate', '18');
  },
  async count(phone) {
    await phone.go('Empties');
    await phone.tap('EC-0003');
  },
  async review(phone) {
    await phone.go('Arrivals');
    await phone.tap('Harbour Brewing');
    await phone.tap(phone.t('purchasing.everythingArrived'));
    await phone.tap(phone.t('counting.review'));
    await phone.tap(phone.t('empties.handBack'));
    await phone.fill(`${phone.t('empties.handedBack')}: Crate`, '18');
  },
  receipt: openExchange,
  async correction(phone) {
    await openExchange(phone);
    await phone.tap(phone.t('shell.moreActions'));
    await phone.tap(phone.t('empties.correct'));
  },
};

const inTheOffice: Record<string, Shot['open']> = {
  supplier: openBrewery,
  async statement(phone) {
    await openBrewery(phone);
    await phone.tap(phone.t('empties.enterStatement'));
  },
  async report(phone) {
    await phone.go('PackagingReport');
    await phone.tap(phone.t('empties.suppliers'));
  },
};

export const shots: Shot[] = [
  ...Object.entries(atTheDock).map(([name, open]): Shot => ({name, role: 'keeper', open})),
  ...Object.entries(inTheOffice).map(([name, open]): Shot => ({name, role: 'manager', open})),
];
