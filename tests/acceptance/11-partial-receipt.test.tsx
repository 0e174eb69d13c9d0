import {screen} from '@testing-library/react-native';
import {barcodes} from '../support/company';
import {newDock} from '../support/dock';
import {openPhone} from '../support/phone';

test('a receipt of 30 against a line of 50 makes the order partial', async () => {
  const {dock, keeper, lager, stockOf} = await newDock();
  const order = await dock.orders({[lager]: 50});
  const phone = await openPhone(keeper);

  await phone.tap('Harbour Brewing');
  await phone.scan(barcodes.lagerCase);
  await phone.tap('Lager');
  await phone.type('Loose units', '6');
  await phone.tap('Save line');
  await phone.tap('Review');
  await phone.tap('Post 1 case + 6 bottles to stock');

  await phone.sees('GR-0001 posted');
  expect(screen.getByText('Order is partial')).toBeVisible();
  expect([await dock.statusOf(order), await stockOf(lager)]).toEqual(['partial', 30]);
});
