import * as oauth from 'openid-client';
import type {Tokens} from '../../../src/device/Device';

/** The phone's authorization code flow with PKCE, with a popup for the system browser. */
export async function signInWithPopup(serverUrl: string, language: string): Promise<Tokens | null> {
  const client = clientOf(serverUrl);
  const verifier = oauth.randomPKCECodeVerifier();
  const state = oauth.randomState();
  const signInPage = oauth.buildAuthorizationUrl(client, {
    redirect_uri: `${location.origin}/signed-in.html`,
    code_challenge: await oauth.calculatePKCECodeChallenge(verifier),
    code_challenge_method: 'S256',
    state,
    ui_locales: language,
  });

  const redirect = await visitInPopup(signInPage);
  if (!redirect) return null;

  const answer = await oauth.authorizationCodeGrant(client, redirect, {
    pkceCodeVerifier: verifier,
    expectedState: state,
  });
  if (!answer.refresh_token) throw new Error('The server gave no refresh token.');
  return {accessToken: answer.access_token, refreshToken: answer.refresh_token};
}

function clientOf(serverUrl: string): oauth.Configuration {
  const server = {
    issuer: serverUrl,
    authorization_endpoint: `${serverUrl}/oauth/authorize`,
    token_endpoint: `${serverUrl}/oauth/token`,
  };
  const client = new oauth.Configuration(server, 'draybook-app');
  // The dev server speaks plain HTTP.
  oauth.allowInsecureRequests(client);
  return client;
}

/**
 * The address that signed-in.html was opened at, or null if the user backs out.
 *
 * The hosted pages' Cross-Origin-Opener-Policy cuts the popup off from this page, which then sees
 * it as closed from the start. So the answer comes by a channel, and backing out is a tap on the app.
 */
function visitInPopup(page: URL): Promise<URL | null> {
  const popup = window.open(page, '_blank', 'popup,width=420,height=760');
  if (!popup) throw new Error('Allow this page to open popups, then sign in again.');

  const channel = new BroadcastChannel('signed-in');
  const waiting = new AbortController();
  return new Promise<URL | null>(resolve => {
    channel.addEventListener('message', event => resolve(new URL(event.data)));
    window.addEventListener('pointerdown', () => resolve(null), {signal: waiting.signal});
  }).finally(() => {
    channel.close();
    waiting.abort();
  });
}
