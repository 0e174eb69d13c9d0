import {fireEvent, screen} from '@testing-library/react-native';
import {barcodes, newCompany} from '../support/company';
import {openPhone} from '../support/phone';

async function onScanWithoutCamera() {
  const {keeper} = await newCompany();
  const phone = await openPhone(keeper, ({permissions}) => permissions.set('camera', 'denied'));
  await phone.tap('Scan');
  const field = await screen.findByLabelText('Type a barcode');
  return text => fireEvent(field, 'submitEditing', {nativeEvent: {text}});
}

test('with the camera denied, a typed barcode opens its product', async () => {
  const enter = await onScanWithoutCamera();

  enter(barcodes.lager);

  expect(await screen.findByText('Lager')).toBeVisible();
});

test('the same field takes code after code from a wedge scanner', async () => {
  const enter = await onScanWithoutCamera();

  enter(`${barcodes.lager}\r\n`);
  enter(`${barcodes.stout}\r\n`);

  expect(await screen.findByText('Stout')).toBeVisible();
});
