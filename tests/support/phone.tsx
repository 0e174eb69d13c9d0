import {createNavigationContainerRef} from '@react-navigation/native';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {Modal} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {createStandInDevice} from '../../dev/standIns';
import {App} from '../../src/App';
import {openLine} from './line';

configure({asyncUtilTimeout: 20_000});

const metrics = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 0, left: 0, right: 0, bottom: 0},
};

// The app syncs with a real server in the background, at moments that no `act` can enclose.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// React Native's mocks remember their calls, and with them every screen that was ever shown.
afterEach(() => jest.clearAllMocks());

/** The control with this label or text, in the top sheet if one is open. Of several, the last. */
function find(name) {
  return waitFor(() => {
    const top = within(screen.UNSAFE_queryAllByType(Modal).at(-1) ?? screen.root);
    return top.queryAllByLabelText(name).at(-1) ?? top.getAllByText(name).at(-1);
  });
}

/**
 * The whole app on a stand-in phone, signed in as this client and synced once. `prepare` gets the
 * stand-ins before the app starts.
 */
export async function openPhone(client, prepare = _standIns => {}) {
  const line = await openLine(client.serverUrl);
  const {device, controls} = createStandInDevice();
  const navigation = createNavigationContainerRef();
  let cameraClock = 0;

  async function start() {
    render(
      <SafeAreaProvider initialMetrics={metrics}>
        <App device={device} serverUrl={line.url} navigationRef={navigation} />
      </SafeAreaProvider>,
    );
    await waitFor(() => expect(navigation.current?.getCurrentRoute()?.name).toBe('Home'));
  }

  function setSignal(hasSignal) {
    line.isCut = !hasSignal;
    return act(async () => controls.network.setConnected(hasSignal));
  }

  const phone = {
    ...controls,
    device,
    line,
    sees: text => screen.findAllByText(text),
    tap: async name => {
      const control = await find(name);
      await act(async () => fireEvent.press(control));
    },
    /** Taps a chip whose words are also elsewhere on the screen. */
    choose: async name => {
      const chip = await screen.findByRole('radio', {name});
      await act(async () => fireEvent.press(chip));
    },
    type: async (label, text) => fireEvent.changeText(await find(label), text),
    /** Opens a screen or a list directly, where the way there isn't the point. */
    open: (name, params = {}) => act(async () => navigation.navigate(name, params)),

    /** Shows a code to the camera, long enough after the last one to count as a new scan. */
    async scan(code) {
      await waitFor(() => expect(controls.camera.isActive).toBe(true));
      await act(async () => {
        const clock = jest.spyOn(Date, 'now').mockReturnValueOnce((cameraClock += 5_000));
        controls.camera.show(code);
        clock.mockRestore();
      });
    },

    goOffline: () => setSignal(false),
    goOnline: () => setSignal(true),
    /** The items in the outbox, as they are on disk. */
    outbox: () =>
      [...controls.storage.entries]
        .filter(([key, text]) => key.includes('/outbox/') && text)
        .map(([, text]) => JSON.parse(text)),
    hasSentAll: () => waitFor(() => expect(phone.outbox()).toEqual([])),

    /** Ends the app without warning and opens it again. */
    restart() {
      screen.unmount();
      return start();
    },
  };

  await device.tokenStore.save(client.login);
  await prepare(phone);
  await start();
  return phone;
}
