/** Their goods or money have changed hands, or they say what was there. Others are only wishes. */
const wishes = ['orderCancel', 'vanLoad', 'vanLoadWithdrawal'];

function isWish({entity, payload}) {
  return wishes.includes(entity) || (['order', 'dispatch'].includes(entity) && !payload.handedOver);
}

/** As the app directs: a refused wish is given up, and what has happened is sent again. */
export async function dealWithRefusals({phone}) {
  const {outbox} = phone.workspace();
  const refused = phone.items().filter(item => item.lastError);
  for (const item of refused) await (isWish(item) ? outbox.discard(item) : outbox.sendAgain(item));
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
