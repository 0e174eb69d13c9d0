import {atTheDoor, enterCode} from '../support/signOff';

test('the right code within 15 minutes signs the delivery', async () => {
  const {trade, phone, delivery} = await atTheDoor();

  await phone.tap('Send code');
  await phone.sees(/Sent to the number ending 0142/);
  await enterCode(phone, await trade.code());

  await phone.sees('Delivery signed');
  expect((await delivery()).status).toBe('signed');
});
