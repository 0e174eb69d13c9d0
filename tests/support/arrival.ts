import {newDock} from './dock';
import {palletLabel} from './pallets';
import {openPhone} from './phone';

/** A keeper who has opened the count of an order of lager. `prepare` runs before the phone syncs. */
export async function countingLager(ordered, prepare = async _company => {}) {
  const company = await newDock();
  const order = await company.dock.orders({[company.lager]: ordered});
  await prepare({...company, order});
  const phone = await openPhone(company.keeper);
  await phone.open('ArrivalCount', {
    purchaseOrderId: order,
    supplierId: company.supplier,
    warehouseId: company.warehouse,
  });
  return {...company, order, phone};
}

export async function scanPallet(phone, label = {}) {
  for (const code of palletLabel(label)) await phone.scan(code);
}

export async function tapEach(phone, ...controls) {
  for (const control of controls) await phone.tap(control);
}

/** From Review, posts the receipt and returns the text of its goods-received note. */
export async function postAndShare(phone) {
  await phone.tap(/^Post /);
  await phone.sees(/^GR-\d+ posted/);
  await phone.goOffline();
  await phone.tap('Share note');
  return phone.shared[0].message;
}
