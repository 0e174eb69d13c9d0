import {expect, test} from 'vitest';
import {exportOf, paperOf} from '../support/downloads';
import {tradingInstallation} from './installation';

test('a paper is headed by the details that an administrator has saved', async () => {
  const {owner, orgId, rep, trade} = await tradingInstallation();
  const details = {name: 'Peña e Hijos', address: 'Nave 14\nSevilla', taxNumber: 'B-41223344'};
  await owner.submit(`/companies/${orgId}/details`, {...details, country: 'ES'});

  const paper = await paperOf(rep, 'orders', await trade.orders(10));

  expect(paper).toContain('Peña e Hijos | Nave 14 | Sevilla | Tax number: B-41223344');
});

test('a manager gets one export after another', async () => {
  const {manager} = await tradingInstallation();

  for (let count = 0; count < 3; count++)
    expect((await exportOf(manager)).rows('stock.csv')).toMatchObject([{Quantity: '1000'}]);
});
