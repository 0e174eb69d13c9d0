import {act, fireEvent, screen} from '@testing-library/react-native';
import {openPhone} from './phone';
import {newTrade} from './trade';

/** A driver with 10 lager for Corner Pantry, whose phone shows that delivery. */
export async function atTheDoor(prepare = _standIns => {}) {
  const company = await newTrade();
  const {trade, driver} = company;
  const id = await trade.dispatches(await trade.orders(10));
  const phone = await openPhone(driver, prepare);
  await phone.open('Deliveries');
  await phone.sees('To deliver');
  await phone.tap('Corner Pantry');
  return {...company, id, phone, delivery: () => driver.record('deliveries', id)};
}

export async function enterCode(phone, code) {
  const boxes = await screen.findAllByLabelText('Digit of the code');
  for (const [index, box] of boxes.entries()) {
    await act(async () => fireEvent.changeText(box, code[index]));
  }
  await phone.tap('Confirm delivery');
}
