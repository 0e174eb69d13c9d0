import {balanceOf, refundableOf, sumOf} from '@draybook/domain';
import {lotOf} from './prices';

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

/** What the store was charged for the bottles that it has kept. The newest go back first. */
function worthOfGoodsKept({trades, staff}) {
  const lots = [];
  for (const {id, product, qty, picked, ordered} of trades) {
    if (ordered) {
      const isRetyped = staff.some(person => person.ordersRetyped.has(id));
      const lot = lotOf(isRetyped ? {...ordered, qty: picked} : ordered);
      lot.take(lot.qty() - picked);
      lot.take(picked - qty);
      lots.unshift({...lot, product});
      continue;
    }
    let left = qty;
    for (const lot of lots.filter(each => each.product === product)) {
      const back = Math.min(left, lot.qty());
      lot.take(back);
      left -= back;
    }
  }
  return sumOf(lots, lot => lot.cents());
}

/** The store's debt and everyone's cash. `store.owes` leaves out the goods, which `trades` lists. */
export const money = {
  setUp({events, staff}) {
    const [store, trades] = [{owes: 0}, []];
    for (const event of ['delivered', 'returned'])
      events.on(event, ({id, lines}) => trades.push(...lines.map(line => ({...line, id}))));
    const bags = new Map(staff.map(person => [person, {cents: 0, missing: 0}]));
    return {store, trades, bags, falsePayments: new Set()};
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

    voidFalsePayments,
  },
  weights: {collect: 4, handIn: 2},

  windUp: voidFalsePayments,

  compare(world, {customerAccounts, cashBags}) {
    const {company, store, bags} = world;
    const books = {'the balance': balanceOf(customerAccounts[company.store])};
    const truth = {'the balance': store.owes + worthOfGoodsKept(world)};
    for (const [{id, name}, {cents, missing}] of bags) {
      const {heldCents = 0, shortCents = 0} = cashBags[id] ?? {};
      books[`${name}'s cash`] = {heldCents, shortCents};
      truth[`${name}'s cash`] = {heldCents: cents + missing, shortCents: missing};
    }
    return {books, truth};
  },
};
