import {waitFor} from '@testing-library/react-native';
import {randomUUID} from 'node:crypto';
import {fetched} from '../../src/features/copySlice';
import {openHeadlessPhone} from '../support/headlessPhone';
import {openPhone} from '../support/phone';
import {updatedInACellar, upgradedFrom} from '../support/release';

/** A server, and another on a backup of it from before this test's work. The dump is that backup. */
async function withBackup(role) {
  const [live, restored] = await Promise.all([upgradedFrom('1.0'), upgradedFrom('1.0')]);
  const phone = await openHeadlessPhone(live[role]);
  const stores = Object.values(phone.books().customers);
  const customerId = stores.find(store => store.name === 'Corner Pantry').id;
  return {
    live,
    restored,
    phone,
    payment: {customerId, amountCents: 40_000, method: 'cash', orderIds: []},
    afterRestore: () => openHeadlessPhone(restored[role], Object.fromEntries(phone.entries)),
  };
}

test('a payment made since the backup is sent again, with its date', async () => {
  const {live, restored, phone, payment, afterRestore} = await withBackup('rep');
  const id = await phone.saves('payment', payment).finally(phone.sync);
  const {createdAt} = await live.rep.record('payments', id);

  await (await afterRestore()).sync();

  expect(await restored.rep.record('payments', id)).toMatchObject({amountCents: 40_000, createdAt});
});

test('a photo uploaded since the backup is sent again', async () => {
  const {restored, phone, payment, afterRestore} = await withBackup('rep');
  const photoId = randomUUID();
  const checkIn = {customerId: payment.customerId, checkInLat: null, checkInLng: null};
  const visitId = await phone.saves('visit', checkIn);
  await phone.workspace().photos.add(photoId);
  await phone.saves('visitCheckOut', {visitId, note: '', photoId}).finally(phone.sync);
  await waitFor(() => expect(phone.state().photos[photoId].isUploaded).toBe(true));

  await (await afterRestore()).sync();

  const {serverUrl, headers} = restored.manager;
  const download = () => fetch(`${serverUrl}/photos/${photoId}`, {headers});
  await waitFor(async () => expect((await download()).status).toBe(200));
});

test('what was lost goes before what was still waiting', async () => {
  const {restored, phone, afterRestore} = await withBackup('keeper');
  const id = await phone.saves('supplier', {name: 'First'}).finally(phone.sync);
  await phone.saves('supplier', {id, name: 'Second'}).finally(phone.sync);
  await phone.saves('supplier', {id, name: 'Third'});

  await (await afterRestore()).sync();

  expect((await restored.keeper.record('suppliers', id)).name).toBe('Third');
});

test('what can no longer be applied is shown, and can be discarded', async () => {
  const {live, restored, phone: before, payment} = await withBackup('manager');
  const paymentId = await live.rep.send('payment', payment);
  const row = await live.manager.record('payments', paymentId);
  before.workspace().store.dispatch(fetched({payments: [row]}));
  await before.saves('paymentVoid', {paymentId, reason: 'Typo'}).finally(before.sync);
  const phone = await openPhone(
    restored.manager,
    updatedInACellar(Object.fromEntries(before.entries)),
  );

  await phone.goOnline();
  await phone.tap('1 item needs fixing');
  await phone.sees(/restored from an earlier backup/);
  for (const control of ['Discard', 'Discard for good']) await phone.tap(control);

  expect(await phone.sees('Everything is sent')).toHaveLength(1);
});
