/** Their goods or money have changed hands, or they say what was there. Others are only wishes. */
const wishes = ['orderCancel', 'vanLoad', 'vanLoadWithdrawal'];

function isWish({entity, payload}) {
  return wishes.includes(entity) || (['order', 'dispatch'].includes(entity) && !payload.handedOver);
}

/** The app keeps a refused order that has been picked. The office makes room for it. */
async function clearTheWay({client}, {payload, lastError}) {
  if (lastError.code === 'overCredit') {
    const creditLimitCents = lastError.limitCents + lastError.overCents;
    return client.send('customer', {id: payload.customerId, creditLimitCents});
  }
  const {rows} = await client.call('GET', '/history/orders?status=submitted');
  for (const {id} of rows) await client.send('orderCancel', {orderId: id, reason: 'Sold out'});
}

/** As the app directs: a refused wish is given up, and what has happened is sent again. */
export async function dealWithRefusals(person) {
  const {phone} = person;
  const {outbox} = phone.workspace();
  const refused = phone.items().filter(item => item.lastError);
  for (const item of refused) {
    const pick = outbox.withItsDependents(item).find(each => each.payload.handedOver);
    if (!isWish(item)) await outbox.sendAgain(item);
    else if (!pick) await outbox.discard(item);
    else {
      await clearTheWay(person, item);
      const lines = pick.payload.lines.map(line => ({
        ...item.payload.lines.find(({productId}) => productId === line.productId),
        ...line,
      }));
      const asPicked = {...item.payload, lines};
      if (await person.records('order', asPicked)) person.ordersRetyped.add(asPicked.id);
      else await outbox.sendAgain(item);
    }
  }
  return refused.map(item => `${item.entity} (${item.lastError.code})`).join(', ');
}

export const phones = {
  acts: {
    async loseOrFindSignal({staff}, dice) {
      const person = dice.oneOf(staff);
      person.hasSignal = !person.hasSignal;
      return `${person.name} ${(await person.syncs()) ? 'finds signal and syncs' : 'loses signal'}`;
    },

    async sync({staff}, dice) {
      const some = staff.filter(person => dice.oneIn(2) && person.hasSignal);
      if (dice.oneIn(2)) some.reverse();
      for (const person of some) await person.syncs();
      return some.map(person => `${person.name} syncs`).join(', ');
    },

    async lookAtRefusals({staff}, dice) {
      const person = dice.oneOf(staff);
      const refused = await dealWithRefusals(person);
      return refused && `${person.name} deals with a refused ${refused}`;
    },
  },
  weights: {sync: 4, loseOrFindSignal: 2},
};
