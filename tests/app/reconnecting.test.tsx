import {newDock} from '../support/dock';
import {openPhone} from '../support/phone';

test('reconnecting and the sync button together, with the first reply lost, post one receipt', async () => {
  const {dock, keeper, lager, stockOf} = await newDock();
  await dock.orders({[lager]: 48});
  const phone = await openPhone(keeper);
  await phone.goOffline();
  for (const control of [
    'Harbour Brewing',
    'Everything arrived',
    'Review',
    /^Post 2 cases/,
    'Done',
  ]) {
    await phone.tap(control);
  }
  phone.line.faults.push({path: '/outbox', fault: 'loseReply'});

  await phone.goOnline();
  await phone.tap('Sync now');

  await phone.hasSentAll();
  expect(phone.line.passed.filter(path => path === '/outbox')).toHaveLength(2);
  expect(await stockOf(lager)).toBe(48);
});
