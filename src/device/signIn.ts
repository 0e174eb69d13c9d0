import {authorize} from 'react-native-app-auth';
import type {Tokens} from './Device';

export async function signIn(serverUrl: string, language: string): Promise<Tokens | null> {
  try {
    const {accessToken, refreshToken} = await authorize({
      clientId: 'draybook-app',
      redirectUrl: 'com.draybook.app:/oauth',
      serviceConfiguration: {
        authorizationEndpoint: `${serverUrl}/oauth/authorize`,
        tokenEndpoint: `${serverUrl}/oauth/token`,
      },
      scopes: [],
      usePKCE: true,
      useNonce: false,
      additionalParameters: {ui_locales: language},
      // Shifts share phones, so the browser must not remember who signed in last.
      iosPrefersEphemeralSession: true,
      androidPrefersEphemeralSession: true,
      dangerouslyAllowInsecureHttpRequests: __DEV__,
    });
    return {accessToken, refreshToken};
  } catch (error) {
    if (error instanceof Error && saysUserBackedOut(error.message)) {
      return null;
    }
    throw error;
  }
}

/** AppAuth passes on no code for this. iOS translates the words around its error number, -3. */
function saysUserBackedOut(message: string): boolean {
  const onAndroid = message === 'User cancelled flow' || message === 'Data intent is null';
  const onIos = message.includes('org.openid.appauth.general') && /-3\b/.test(message);
  return onAndroid || onIos;
}
