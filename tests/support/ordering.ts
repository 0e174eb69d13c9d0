/** Opens the order form for a store, and puts this much lager on it. */
export async function startOrder(phone, customerId, qty) {
  await phone.open('OrderForm', {customerId});
  await phone.tap('Add a product');
  await phone.tap('Lager');
  await phone.type('Lager', String(qty));
}
