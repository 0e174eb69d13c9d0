import {stockOf} from '@draybook/domain';
import {openHeadlessPhone} from '../../support/headlessPhone';
import {upgradedFrom} from '../../support/release';

test('a transfer that 1.0 sent is cancelled offline, and its goods return', async () => {
  const {manager, storage} = await upgradedFrom('1.0');
  const phone = await openHeadlessPhone(manager, storage.manager);
  const sent = Object.values(phone.books().transfers).find(({status}) => status === 'sent');
  const atSource = async () =>
    stockOf((await manager.books()).stock, sent.fromId, sent.lines[0].productId);
  expect(sent).toEqual(await manager.record('transfers', sent.id));

  await phone.saves('transferCancel', {transferId: sent.id, reason: 'The wrong depot'});
  await phone.sync();

  expect(await atSource()).toBe(72 + sent.lines[0].qty);
});
