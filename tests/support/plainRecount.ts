import {daysBetween, sumOf} from '@draybook/domain';

/**
 * One store's books on paper, with none of the product's rules: a pile of single bottles, a list
 * of debts and a list of credits. `events` are what truly happened, oldest first.
 */
export function plainRecount(events, day) {
  const bottles = [];
  const debts = [];
  const credits = [];
  const awaited = new Map();
  const ious = new Map();
  const paidOnIous = [];
  const ofTheDay = {soldCents: 0, returnedCents: 0, units: 0, takenCents: 0, handedInCents: 0};
  const held = {crates: 0, cashCents: 0};

  function pay(credit, debt) {
    const cents = Math.min(credit.cents, debt.cents);
    credit.cents -= cents;
    debt.cents -= cents;
  }

  const happenings = {
    order: ({id, qty, price}) => awaited.set(id, qty * price),
    cancel: ({id}) => awaited.delete(id),
    sign({id, qty, price, at}, sums) {
      const debt = {id, since: at.slice(0, 10), cents: qty * price};
      awaited.delete(id);
      bottles.push(...Array(qty).fill(price));
      debts.push(debt);
      held.crates += qty;
      sums.soldCents += qty * price;
      sums.units += qty;
    },
    return({qty}, sums) {
      const back = bottles.splice(Math.max(0, bottles.length - qty));
      const cents = sumOf(back, price => price);
      credits.push({cents});
      held.crates -= back.length;
      sums.returnedCents += cents;
      sums.units -= back.length;
    },
    pay({cents, orderId, iouId}, sums) {
      credits.push({cents, orderId});
      paidOnIous.push({cents, iouId});
      held.cashCents += cents;
      sums.takenCents += cents;
    },
    refund({cents, at}) {
      debts.push({since: at.slice(0, 10), cents});
      held.cashCents -= cents;
    },
    adjust({cents, qty, at}) {
      if (cents > 0) debts.push({since: at.slice(0, 10), cents});
      else credits.push({cents: -cents});
      held.crates += qty;
    },
    grant: iou => ious.set(iou.id, iou),
    settle: ({id}) => ious.delete(id),
    recover: ({qty}) => (held.crates -= qty),
    handIn({cents}, sums) {
      held.cashCents -= cents;
      sums.handedInCents += cents;
    },
  };

  function payNamedDebts() {
    for (const credit of credits.filter(each => each.orderId))
      for (const debt of debts.filter(each => each.id === credit.orderId)) pay(credit, debt);
  }

  function payOldestDebts() {
    const needed = new Map(awaited);
    for (const credit of credits) {
      const kept = Math.min(credit.cents, needed.get(credit.orderId) ?? 0);
      if (kept > 0) needed.set(credit.orderId, needed.get(credit.orderId) - kept);
      credit.cents -= kept;
      for (const debt of debts) pay(credit, debt);
      credit.cents += kept;
    }
  }

  for (const event of events.filter(({at}) => at.slice(0, 10) <= day)) {
    happenings[event.kind](event, event.at.startsWith(day) ? ofTheDay : {...ofTheDay});
    payNamedDebts();
    payOldestDebts();
  }

  const aged = (from, to) =>
    sumOf(debts, ({since, cents}) =>
      daysBetween(since, day) >= from && daysBetween(since, day) <= to ? cents : 0,
    );
  const paidOn = id => sumOf(paidOnIous, ({cents, iouId}) => (iouId === id ? cents : 0));
  const overdue = [...ious.values()].filter(iou => iou.dueDate < day && paidOn(iou.id) < iou.cents);
  return {
    ...ofTheDay,
    ...held,
    ages: [aged(0, 7), aged(8, 30), aged(31, 60), aged(61, Infinity)],
    creditCents: sumOf(credits, credit => credit.cents),
    overdueIous: Object.fromEntries(overdue.map(({id, cents}) => [id, cents - paidOn(id)])),
  };
}
