import {balanceOf, refundableOf, sumOf} from '@draybook/domain';

const reason = 'Agreed with the store';

/** What is really in someone's bag, and what has gone missing from it. */
const cashOf = ({bags}, person) => bags.get(person);

/** A manager can void only what has reached the server. */
async function voidFalsePayments({manager, falsePayments}) {
  if (!manager.hasSignal) return null;
  const before = falsePayments.size;
  for (const paymentId of falsePayments) {
    const {status} = await manager.client.attempt('paymentVoid', {paymentId, reason});
    if (status === 200) falsePayments.delete(paymentId);
  }
  return falsePayments.size < before && `${manager.name} voids payments that never were`;
}

/** The store's debt and everyone's cash. `shelves` holds the price of each bottle that it has. */
export const money = {
  setUp({events, products, staff}) {
    const store = {owes: 0};
    const shelves = new Map<unknown, number[]>(products.map(product => [product, []]));
    events.on('delivered', ({lines}) => {
      for (const {product, qty, priceCents} of lines) {
        shelves.get(product).unshift(...Array(qty).fill(priceCents));
        store.owes += qty * priceCents;
      }
    });
    events.on('returned', ({lines}) => {
      for (const {product, qty} of lines)
        store.owes -= sumOf(shelves.get(product).splice(0, qty), price => price);
    });
    const bags = new Map(staff.map(person => [person, {cents: 0, missing: 0}]));
    return {store, bags, falsePayments: new Set()};
  },

  acts: {
    async collect(world, dice) {
      const person = dice.oneOf([world.rep, ...world.drivers]);
      const [amountCents, method] = [dice.upTo(9_000), dice.oneOf(['cash', 'cash', 'transfer'])];
      const orderIds = person
        .sees('orders')
        .slice(-1)
        .map(order => order.id);
      const id = await person.records('payment', {
        customerId: world.company.store,
        amountCents,
        method,
        orderIds,
      });
      if (dice.oneIn(5)) {
        world.falsePayments.add(id);
        return `${person.name} wrongly books ${amountCents} by ${method}`;
      }
      world.store.owes -= amountCents;
      if (method === 'cash') cashOf(world, person).cents += amountCents;
      return `${person.name} collects ${amountCents} by ${method}`;
    },

    async refund(world, dice) {
      const [person, customerId] = [dice.oneOf([world.rep, ...world.drivers]), world.company.store];
      const paidAhead = refundableOf(person.phone.books().customerAccounts[customerId]);
      const amountCents = dice.upTo(Math.min(paidAhead, cashOf(world, person).cents));
      const refund = {customerId, amountCents, method: 'cash', reason, handedOver: true};
      if (amountCents === 0 || !(await person.records('refund', refund))) return null;
      world.store.owes += amountCents;
      cashOf(world, person).cents -= amountCents;
      return `${person.name} refunds ${amountCents}`;
    },

    async handIn(world, dice) {
      const [keeper, person] = [
        dice.oneOf(world.keepers),
        dice.oneOf([world.rep, ...world.drivers]),
      ];
      const bag = cashOf(world, person);
      const lost = dice.oneIn(3) ? dice.upTo(bag.cents) : 0;
      const amountCents = bag.cents - lost;
      await keeper.records('cashHandIn', {holderId: person.id, amountCents});
      Object.assign(bag, {cents: 0, missing: bag.missing + lost});
      return `${keeper.name} counts ${amountCents} from ${person.name}, who has lost ${lost}`;
    },

    async adjust({manager, company, store}, dice) {
      const amountCents = dice.oneOf([1, -1]) * dice.upTo(2_000);
      await manager.records('adjustment', {customerId: company.store, amountCents, reason});
      store.owes += amountCents;
      return `${manager.name} adjusts the account by ${amountCents}`;
    },

    async reprice({manager, products}, dice) {
      const [{id, name}, priceCents] = [dice.oneOf(products), 150 + dice.upTo(200)];
      await manager.records('product', {id, priceCents});
      return `${manager.name} sets the price of ${name} to ${priceCents}`;
    },

    voidFalsePayments,
  },
  weights: {collect: 4, handIn: 2},

  windUp: voidFalsePayments,

  compare({company, store, bags}, {customerAccounts, cashBags}) {
    const books = {'the balance': balanceOf(customerAccounts[company.store])};
    const truth = {'the balance': store.owes};
    for (const [{id, name}, {cents, missing}] of bags) {
      const {heldCents = 0, shortCents = 0} = cashBags[id] ?? {};
      books[`${name}'s cash`] = {heldCents, shortCents};
      truth[`${name}'s cash`] = {heldCents: cents + missing, shortCents: missing};
    }
    return {books, truth};
  },
};
