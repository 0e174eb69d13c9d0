import {screen} from '@testing-library/react-native';
import {newCompany} from '../support/company';
import {openPhone} from '../support/phone';

test('a company with one warehouse sees nothing of transfers or vans', async () => {
  const phone = await openPhone((await newCompany()).manager);

  await phone.sees('Send back');

  expect(screen.queryAllByText(/^(Transfers?|Van loads|Vans off)$/)).toEqual([]);
});

test.each([
  ['fixed', 'Transfer'],
  ['van', 'Van loads'],
])('a %s warehouse more puts %s on Home', async (type, tile) => {
  const {manager, keeper} = await newCompany();
  await manager.send('warehouse', {name: 'Second', type});

  await openPhone(keeper);

  expect(await screen.findAllByText(tile)).not.toHaveLength(0);
});
