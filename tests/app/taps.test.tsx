import {screen} from '@testing-library/react-native';
import {newDock} from '../support/dock';
import {openPhone} from '../support/phone';

/** How many taps a job takes. A filled field is one. */
async function tapsOf(phone, job) {
  const touches = [jest.spyOn(phone, 'tap'), jest.spyOn(phone, 'type')];
  await job();
  return touches.reduce((sum, touch) => sum + touch.mock.calls.length, 0);
}

test('a complete truck takes 4 taps from Home', async () => {
  const {dock, keeper, lager} = await newDock();
  await dock.orders({[lager]: 48});
  const phone = await openPhone(keeper);

  const taps = await tapsOf(phone, async () => {
    await phone.tap('Harbour Brewing');
    await phone.tap('Everything arrived');
    await phone.tap('Review');
    await phone.tap('Post 2 cases to stock');
  });

  expect(await screen.findByText('Order is complete')).toBeVisible();
  expect(taps).toBe(4);
});
