import {screen, waitFor} from '@testing-library/react-native';
import {barcodes} from '../support/company';
import {newDock} from '../support/dock';
import {openPhone} from '../support/phone';

jest.mock('../../src/screens/purchasing/ArrivalReviewScreen', () => ({
  ArrivalReviewScreen() {
    throw new Error('A fault in one screen');
  },
}));

// React logs each error that a boundary catches.
beforeEach(() => jest.spyOn(console, 'error').mockImplementation());
afterEach(() => jest.mocked(console.error).mockRestore());

test('a screen that crashes leads back to the work before it', async () => {
  const {dock, keeper, lager} = await newDock();
  await dock.orders({[lager]: 48});
  const phone = await openPhone(keeper);
  await phone.tap('Harbour Brewing');
  await phone.scan(barcodes.lagerCase);
  await phone.tap('Review');
  await phone.sees('This screen ran into a fault');

  await phone.tap('Back');

  expect(await screen.findByText('24 counted')).toBeVisible();
});

test('a crash is reported to the server', async () => {
  const phone = await openPhone((await newDock()).keeper);

  await phone.open('ArrivalReview');

  await waitFor(() => expect(phone.line.passed).toContain('/app-errors'));
});
