import {openPhone} from '../../support/phone';
import {updatedInACellar, upgradedFrom} from '../../support/release';

test('a store from 1.0 gets its address with no signal, and the edit carries nothing else', async () => {
  const {rep, storage} = await upgradedFrom('1.0');
  const {id} = Object.values((await rep.books()).customers).find(
    ({name}) => name === 'Harbour Bar',
  );
  const phone = await openPhone(rep, updatedInACellar(storage.rep));

  await phone.open('CustomerForm', {initial: {id}});
  await phone.type('Address', '1 Quay Rd');
  await phone.tap('Save');

  await phone.sees('Saved');
  expect(phone.outbox().map(item => item.payload)).toContainEqual({
    id,
    address: '1 Quay Rd',
    resubmit: false,
  });
});

test("1.0's suppliers are in use before the first sync", async () => {
  const {keeper, storage, ids} = await upgradedFrom('1.0');
  const {name} = await keeper.record('suppliers', ids.supplier);
  const phone = await openPhone(keeper, updatedInACellar(storage.keeper));

  await phone.open('Suppliers');

  expect(await phone.sees(name)).not.toEqual([]);
});
