import {balanceOf, forSaleOf} from '@draybook/domain';
import {expect, onTestFinished, test} from 'vitest';
import {TEST_PASSWORD} from '../../dev/logins';
import {fileOf, restored} from '../support/releaseServers.mjs';
import {signInToApp, start} from './installation';

const email = 'manager-99253d89-41a5-46c9-aad6-4036c17df3d7@example.com';

test("the built server takes over 1.0's database with its figures unchanged", async () => {
  const database = await restored('1.0');
  onTestFinished(database.drop);
  const {pantry, warehouse, lager} = JSON.parse(await fileOf('1.0', 'ids.json'));

  const {url} = await start({
    DATABASE_URL: database.url,
    SECRET: crypto.randomUUID(),
    PUBLIC_URL: 'https://draybook.example.com',
    PORT: '0',
  });

  const books = await (await signInToApp(url, {email, password: TEST_PASSWORD})).books();
  expect(balanceOf(books.customerAccounts[pantry])).toBe(13_300);
  expect(forSaleOf(books.stock, warehouse, lager)).toBe(772);
});
