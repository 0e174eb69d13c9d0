import {on} from '../../tests/native/fakes/platforms';
import {appAuth} from '../../tests/native/fakes/smallModules';
import {signIn} from './signIn';

const SERVER = 'https://draybook.example';

beforeEach(() => {
  appAuth.authorize.mockResolvedValue({accessToken: 'a', refreshToken: 'r', idToken: ''});
});

test('signing in gives the two tokens and nothing else', async () => {
  expect(await signIn(SERVER, 'en')).toEqual({accessToken: 'a', refreshToken: 'r'});
});

test('the browser opens the server’s page, in the user’s language', async () => {
  await signIn(SERVER, 'es');

  expect(appAuth.authorize.mock.lastCall).toEqual(
    expect.arrayContaining([
      {ui_locales: 'es'},
      expect.objectContaining({authorizationEndpoint: `${SERVER}/oauth/authorize`}),
    ]),
  );
});

test.each([
  'User cancelled flow',
  'The operation couldn’t be completed. (org.openid.appauth.general error -3.)',
  'No se ha podido completar la operación. (Error de org.openid.appauth.general -3.)',
])('closing the browser is not an error: %s', async message => {
  appAuth.authorize.mockRejectedValue(new Error(message));

  expect(await signIn(SERVER, 'en')).toBeNull();
});

test('any other failure reaches the caller', async () => {
  appAuth.authorize.mockRejectedValue(new Error('Network error'));

  await expect(signIn(SERVER, 'en')).rejects.toThrow('Network error');
});

on('android', () => {
  /** Its place among the arguments of `authorize` in RNAppAuthModule.java. */
  const ALLOWS_PLAIN_HTTP = 12;

  test.each([true, false])('plain HTTP is allowed in a debug build only: %s', async isDebug => {
    const build = jest.replaceProperty(globalThis, '__DEV__', isDebug);
    await signIn(SERVER, 'en');
    build.restore();

    expect(appAuth.authorize.mock.lastCall[ALLOWS_PLAIN_HTTP]).toBe(isDebug);
  });
});
