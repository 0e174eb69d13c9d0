/** Makes the line of lager this many bottles, as cases and loose ones. */
export async function typeLager(phone, qty, line = 'Lager') {
  await phone.type(`${line}, Cases of 24`, String(Math.floor(qty / 24)));
  await phone.type(`${line}, Loose units`, String(qty % 24));
}

/** Puts lager on the line editor that is open. */
export async function addLager(phone, qty) {
  for (const control of ['Add a product', 'Lager', 'Done']) await phone.tap(control);
  await typeLager(phone, qty);
}

/** Opens the order form for a store, and puts this much lager on it. */
export async function startOrder(phone, customerId, qty) {
  await phone.open('OrderForm', {customerId});
  await addLager(phone, qty);
}

/** The commands in a phone's outbox, in their order. */
export const queued = phone =>
  phone
    .outbox()
    .sort((a, b) => a.position - b.position)
    .map(item => item.entity);
