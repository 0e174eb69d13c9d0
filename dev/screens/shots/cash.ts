import type {Phone, Shot} from '../Shot';

async function driverOf(phone: Phone): Promise<string | undefined> {
  return (await phone.rows('members')).find(member => member.role === 'driver')?.id;
}

async function openBag(phone: Phone): Promise<void> {
  await phone.go('CashBag', {holderId: await driverOf(phone)});
}

async function count(phone: Phone): Promise<void> {
  await phone.go('CashHandInForm', {initial: {holderId: await driverOf(phone)}});
  await phone.fill(phone.t('cash.counted'), '150');
}

export const shots: Shot[] = [
  {name: 'hand-ins', role: 'keeper', open: phone => phone.go('Cash')},
  {name: 'own-bag', role: 'driver', open: openBag},
  {name: 'short-bag', role: 'manager', open: openBag},
  {name: 'hand-in-form', role: 'keeper', open: count},
  {
    name: 'hand-in-saved',
    role: 'keeper',
    async open(phone) {
      await count(phone);
      await phone.offline();
      await phone.tap(phone.t('cash.confirm'));
    },
  },
  {name: 'hand-ins-empty', role: 'newcomer', open: phone => phone.go('Cash')},
];
