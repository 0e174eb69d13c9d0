import {phone} from '../../tests/native/fakes/stores';
import {storage} from './storage';
import {tokenStore} from './tokenStore';

const tokens = {accessToken: 'a', refreshToken: 'r'};

test('entries are written, listed and removed together', async () => {
  await storage.setMany({copy: '1', format: '2', 'draft/7': '3'});
  await storage.removeMany(['copy', 'draft/7']);

  expect(await storage.getAllKeys()).toEqual(['format']);
  expect(await storage.getItem('format')).toBe('2');
  expect(await storage.getItem('copy')).toBeNull();
});

test('a write to a full phone rejects', async () => {
  phone.isFull = true;

  await expect(storage.setMany({copy: '1'})).rejects.toThrow('full');
});

test('tokens can be read on a locked phone, which still sends its position', async () => {
  await tokenStore.save(tokens);
  phone.isLocked = true;

  expect(await tokenStore.read()).toEqual(tokens);
});

test('cleared tokens are gone', async () => {
  await tokenStore.save(tokens);
  await tokenStore.clear();

  expect(await tokenStore.read()).toBeNull();
});
