import {createNavigationContainerRef} from '@react-navigation/native';
import {flushSync} from 'react-dom';
import {createRoot} from 'react-dom/client';
import {App} from '../../../src/App';
import {createStandInDevice} from '../../standIns';
import {fetchTokens} from '../devApi';
import {failRequestsWhileOffline} from './airplaneMode';
import {browserStorage, browserTokenStore} from './browserStorage';
import {pickWithFileInput} from './fileInput';
import {setFontScale} from './fontScale';
import {signInWithPopup} from './popupSignIn';

/** The address may say how to open: `?role=keeper&language=es&theme=dark&fontScale=1.3&server=…`. */
const query = new URLSearchParams(location.search);
const serverUrl = query.get('server') ?? DEV_SERVER_URL;

const root = createRoot(document.getElementById('app')!);
const navigationRef = createNavigationContainerRef();
const {device, controls} = createStandInDevice({
  storage: browserStorage,
  tokenStore: browserTokenStore,
  signIn: signInWithPopup,
  pickSpreadsheet: pickWithFileInput,
});

function openApp(): void {
  root.render(<App device={device} serverUrl={serverUrl} navigationRef={navigationRef} />);
}

function closeApp(): void {
  flushSync(() => root.render(null));
}

function restartApp(): void {
  closeApp();
  openApp();
}

async function signInAs(role: string): Promise<void> {
  const {accessToken, refreshToken} = await fetchTokens(serverUrl, role);
  closeApp();
  await device.tokenStore.save({accessToken, refreshToken});
  openApp();
}

async function openAsTheAddressSays(): Promise<void> {
  const {role, language, theme} = Object.fromEntries(query);
  // They count once, so that a reload is a plain restart of the app.
  for (const name of ['role', 'language', 'theme']) query.delete(name);
  history.replaceState(null, '', `?${query}`);

  // A phone has its fonts before the first layout.
  await Promise.all([...document.fonts].map(font => font.load()));
  if (language && theme)
    await device.storage.setItem('settings', JSON.stringify({language, theme}));
  if (role) await signInAs(role);
  else openApp();
}

window.device = device;
window.standIns = controls;
window.navigationRef = navigationRef;
window.signInAs = signInAs;
window.restartApp = restartApp;

if (query.has('fontScale')) setFontScale(Number(query.get('fontScale')));
failRequestsWhileOffline(controls.network);
void openAsTheAddressSays();
