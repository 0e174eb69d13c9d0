import {screen} from '@testing-library/react-native';
import {barcodes} from '../support/company';
import {addLager} from '../support/ordering';
import {openPhone} from '../support/phone';
import {newTrade} from '../support/trade';

test('a van load of 50 moves from the warehouse to the van only once it is approved', async () => {
  const {driver, keeper, lager, van, stockOf} = await newTrade({inStock: 200});
  const levels = async () => ({warehouse: await stockOf(lager), van: await stockOf(lager, van)});

  const driverPhone = await openPhone(driver);
  await driverPhone.open('Van');
  await driverPhone.tap('Load');
  await addLager(driverPhone, 50);
  await driverPhone.tap('Submit');
  await driverPhone.sees(/VL-0001/);

  expect(await levels()).toEqual({warehouse: 200, van: 0});

  screen.unmount();
  const keeperPhone = await openPhone(keeper);
  await keeperPhone.open('VanLoads');
  await keeperPhone.tap(/VL-0001/);
  await keeperPhone.tap('Scan');
  for (const code of [barcodes.lagerCase, barcodes.lagerCase, barcodes.lager, barcodes.lager])
    await keeperPhone.scan(code);
  await keeperPhone.tap('Compare');
  await keeperPhone.tap('Approve');
  await keeperPhone.sees('Van loads');

  expect(await levels()).toEqual({warehouse: 150, van: 50});
});
