import {beforeEach, expect, test, vi} from 'vitest';
import {signIn} from '../../src/device/signIn';

const authorize = vi.hoisted(() => vi.fn());
vi.mock('react-native-app-auth', () => ({authorize}));

const SERVER = 'https://draybook.example';

beforeEach(() => {
  vi.stubGlobal('__DEV__', false);
  authorize.mockReset().mockResolvedValue({accessToken: 'a', refreshToken: 'r', idToken: ''});
});

test('signing in gives the two tokens and nothing else', async () => {
  expect(await signIn(SERVER, 'en')).toEqual({accessToken: 'a', refreshToken: 'r'});
});

test('a release refuses insecure connections', async () => {
  await signIn(SERVER, 'en');

  expect(authorize.mock.calls[0][0].dangerouslyAllowInsecureHttpRequests).toBe(false);
});

test.each([
  'User cancelled flow',
  'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
  'No se ha podido completar la operación. (Error de org.openid.appauth.general -3.)',
])('closing the browser is not an error: %s', async message => {
  authorize.mockRejectedValue(new Error(message));

  expect(await signIn(SERVER, 'en')).toBeNull();
});

test('any other failure reaches the caller', async () => {
  authorize.mockRejectedValue(new Error('Network error'));

  await expect(signIn(SERVER, 'en')).rejects.toThrow('Network error');
});
