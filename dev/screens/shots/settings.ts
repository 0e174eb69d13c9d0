import type {Shot} from '../Shot';

export const shots: Shot[] = [
  {name: 'drawer', role: 'keeper', open: phone => phone.tap(phone.t('kit.menu'))},
  {name: 'settings', role: 'manager', open: phone => phone.go('Settings')},
  {
    name: 'companies',
    role: 'manager',
    open: phone => phone.go('Settings').then(() => phone.tap('Northgate Drinks')),
  },
  {name: 'outbox-empty', role: 'keeper', open: phone => phone.go('Outbox')},
];
