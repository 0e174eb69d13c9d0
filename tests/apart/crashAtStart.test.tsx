import {render, screen} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {createStandInDevice} from '../../dev/standIns';
import {App} from '../../src/App';

jest.mock('../../src/screens/accounts/SignInScreen', () => ({
  SignInScreen() {
    throw new Error('A fault before any company is open');
  },
}));

const metrics = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 0, left: 0, right: 0, bottom: 0},
};

test('a fault before a company is open doesn’t end the app', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();

  render(
    <SafeAreaProvider initialMetrics={metrics}>
      <App device={createStandInDevice().device} />
    </SafeAreaProvider>,
  );

  expect(
    await screen.findByText('This screen ran into a fault', {}, {timeout: 20_000}),
  ).toBeVisible();
});
