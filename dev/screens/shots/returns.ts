import type {Phone, Shot} from '../Shot';

/** One line within what the store bought, and one with 4 units beyond it. */
async function fillReturn(phone: Phone): Promise<void> {
  const {id: customerId, products} = (await phone.rows('customerPurchases')).find(
    purchases => Object.keys(purchases.products).length > 1,
  )!;
  const lines = Object.entries(products)
    .slice(0, 2)
    .map(([productId, {qty}], index) =>
      index === 0
        ? {productId, qty: qty + 4, reason: 'unsold'}
        : {productId, qty: 1, reason: 'broken'},
    );
  await phone.go('SalesReturnForm', {initial: {customerId, lines}});
}

/** The manager has sold to nobody, so that phone keeps no purchases. */
async function fillReturnUnknown(phone: Phone): Promise<void> {
  const store = (await phone.rows('customers')).find(({status}) => status === 'approved');
  const [product] = await phone.rows('products');
  await phone.offline();
  const lines = [{productId: product?.id, qty: 12, reason: 'expired'}];
  await phone.go('SalesReturnForm', {initial: {customerId: store?.id, lines}});
}

async function fillRecovery(phone: Phone): Promise<void> {
  const [earlier] = await phone.rows('recoveries');
  await phone.go('RecoveryForm', {initial: {customerId: earlier?.customerId}});
  await phone.fill('Glass bottle', '48');
  await phone.fill('Keg', '2');
}

async function rejectOwnRecovery(phone: Phone): Promise<void> {
  await fillRecovery(phone);
  await phone.tap(phone.t('returns.record'));
  await phone.tap(phone.t('approvals.reject'));
  await phone.fill(phone.t('kit.reason'), 'Only 36 bottles came in');
  await phone.tap(phone.t('approvals.reject'));
  await phone.go('Recoveries');
  await phone.tap(phone.t('returns.packaging.count', {count: 50}));
}

export const shots: Shot[] = [
  {name: 'returns', role: 'rep', open: phone => phone.go('SalesReturns')},
  {name: 'return-form', role: 'rep', open: fillReturn},
  {
    name: 'return-two-reasons',
    role: 'rep',
    async open(phone) {
      const [purchases] = await phone.rows('customerPurchases');
      const productId = (await phone.rows('products'))[0]?.id;
      const lines = [
        {productId, qty: 10, reason: 'unsold'},
        {productId, qty: 4, reason: 'broken'},
      ];
      await phone.go('SalesReturnForm', {initial: {customerId: purchases?.id, lines}});
    },
  },
  {name: 'return-form-van', role: 'driver', open: phone => phone.go('SalesReturnForm')},
  {name: 'return-form-unknown', role: 'manager', open: fillReturnUnknown},
  {
    name: 'return-saved',
    role: 'rep',
    async open(phone) {
      await fillReturn(phone);
      await phone.offline();
      await phone.tap(phone.t('returns.postReturn'));
    },
  },
  {
    name: 'return',
    role: 'rep',
    open: async phone => phone.go('SalesReturn', {id: (await phone.rows('salesReturns'))[0]?.id}),
  },
  {name: 'recoveries', role: 'driver', open: phone => phone.go('Recoveries')},
  {name: 'recovery-form', role: 'driver', open: fillRecovery},
  {name: 'recovery-form-warehouse', role: 'rep', open: fillRecovery},
  {
    name: 'recovery',
    role: 'rep',
    open: async phone => phone.go('Recovery', {id: (await phone.rows('recoveries'))[0]?.id}),
  },
  {name: 'recovery-rejected', role: 'manager', open: rejectOwnRecovery},
  {name: 'returns-empty', role: 'newcomer', open: phone => phone.go('SalesReturns')},
];
