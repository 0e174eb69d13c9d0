import {screen} from '@testing-library/react-native';
import {barcodes, emptyCompany} from '../support/company';
import {openPhone} from '../support/phone';

async function afterCreatingTheFirstProduct() {
  const {manager} = await emptyCompany();
  const phone = await openPhone(manager);
  await phone.tap('Add a product');
  await phone.type('Name', 'Harbour Lager');
  await phone.type('Barcode', barcodes.lager);
  await phone.type('Price', '1,45');
  await phone.tap('Save');
  await phone.sees('Saved');
  return {phone, manager};
}

test('the first product of an empty company reaches the server', async () => {
  const {phone, manager} = await afterCreatingTheFirstProduct();

  await phone.hasSentAll();

  expect(Object.values((await manager.books()).products)).toMatchObject([
    {name: 'Harbour Lager', priceCents: 145},
  ]);
});

test('the first product appears in the list', async () => {
  const {phone} = await afterCreatingTheFirstProduct();

  await phone.open('Products');

  expect(await screen.findByText('Harbour Lager')).toBeVisible();
});

test("scanning the first product's barcode opens it", async () => {
  const {phone} = await afterCreatingTheFirstProduct();

  await phone.tap('Scan');
  await phone.scan(barcodes.lager);

  expect(await screen.findByText('Harbour Lager')).toBeVisible();
});
