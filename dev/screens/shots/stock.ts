import type {Shot} from '../Shot';

export const shots: Shot[] = [
  {name: 'stock', role: 'keeper', open: phone => phone.go('Stock')},
  {name: 'warehouses', role: 'manager', open: phone => phone.go('Warehouses')},
  {
    name: 'van-form',
    role: 'manager',
    open: phone => phone.go('Warehouses').then(() => phone.tap('Van 1')),
  },
];
