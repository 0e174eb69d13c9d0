import {forSaleOf, stockOf} from '@draybook/domain';
import {Client, clientsOf} from '../../dev/client';

export const barcodes = {
  lager: '9521000000018',
  lagerCase: '19521000000015',
  stout: '9521000000025',
  unknown: '9529999000019',
};

async function post(url) {
  return JSON.parse(await (await fetch(url, {method: 'POST'})).text());
}

async function wholeLedger(client, path, page = '') {
  const {rows, next} = await client.call('GET', path + page);
  return next ? [...rows, ...(await wholeLedger(client, path, `&before=${next}`))] : rows;
}

/** An empty company with one person in each role. */
export async function emptyCompany({
  serverUrl = process.env.TEST_SERVER_URL,
  timeZone = 'UTC',
  currency = 'USD',
} = {}) {
  const logins = await post(`${serverUrl}/dev/companies?timeZone=${timeZone}&currency=${currency}`);
  const {orgId} = logins.manager;
  return {
    ...clientsOf(serverUrl, logins),
    orgId,
    hire: async role =>
      new Client(serverUrl, await post(`${serverUrl}/dev/companies/${orgId}/people/${role}`)),
  };
}

/** A company with a warehouse, a supplier and two products, and no stock. */
export async function newCompany(options = {}) {
  const company = await emptyCompany(options);
  const {manager} = company;
  const warehouse = await manager.send('warehouse', {name: 'Main warehouse', type: 'fixed'});
  return {
    ...company,
    warehouse,
    supplier: await manager.send('supplier', {name: 'Harbour Brewing', phone: '+1 202 555 0110'}),
    lager: await manager.send('product', {
      name: 'Lager',
      barcode: barcodes.lager,
      unit: 'bottle',
      priceCents: 200,
      costCents: 100,
      caseBarcodes: [{barcode: barcodes.lagerCase, units: 24}],
    }),
    stout: await manager.send('product', {
      name: 'Stout',
      barcode: barcodes.stout,
      unit: 'bottle',
      priceCents: 300,
    }),
    stockOf: async (productId, warehouseId = warehouse) =>
      stockOf((await manager.books()).stock, warehouseId, productId),
    forSaleOf: async productId => forSaleOf((await manager.books()).stock, warehouse, productId),
    ledgerOf: productId => wholeLedger(manager, `/stock/moves?productId=${productId}`),
  };
}
