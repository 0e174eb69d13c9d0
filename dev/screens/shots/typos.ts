import {addLines, fillCases} from '../lines';
import {rowNamed} from '../rowNamed';
import type {Shot} from '../Shot';

const lager = 'Harbour Lager 330 ml';

export const shots: Shot[] = [
  {
    name: 'quantity',
    role: 'rep',
    async open(phone) {
      const store = await rowNamed(phone, 'customers', 'Ferry Inn');
      await phone.go('OrderForm', {customerId: store.id});
      await addLines(phone, [lager]);
      await fillCases(phone, lager, '2.5');
      await phone.tap(phone.t('orders.submit'));
    },
  },
  {
    name: 'amount',
    role: 'rep',
    async open(phone) {
      const store = await rowNamed(phone, 'customers', 'Ferry Inn');
      await phone.go('PaymentForm', {initial: {customerId: store.id}});
      await phone.fill(phone.t('money.amount'), '1.250.00');
    },
  },
];
