import {screen, waitFor} from '@testing-library/react-native';
import {openPhone} from '../support/phone';
import {checkInAt, withStores} from '../support/stores';
import {newTrade} from '../support/trade';

async function checkingIn(prepare = _phone => {}) {
  const company = await withStores('Bar', 'Kiosk');
  const phone = await openPhone(company.rep, prepare);
  await phone.open('Customer', {id: company.stores[0]});
  await phone.tap('Check in');

  async function sentVisit() {
    await phone.hasSentAll();
    return Object.values((await company.rep.books()).visits)[0];
  }
  return {...company, phone, sentVisit};
}

test("a check-in records the phone's position", async () => {
  const {phone, sentVisit} = await checkingIn(({location}) => location.set({lat: 38.9, lng: -77}));

  await phone.sees('Check out');

  expect(await sentVisit()).toMatchObject({checkInLat: 38.9, checkInLng: -77});
});

test('with location denied, a check-in goes ahead as unknown, with a warning', async () => {
  const {sentVisit} = await checkingIn(({permissions}) => permissions.set('location', 'blocked'));

  expect(await screen.findByText('Location unknown')).toBeVisible();
  expect(await sentVisit()).toMatchObject({checkInLat: null, checkInLng: null});
});

test('nobody has to wait for a slow fix', async () => {
  const {phone} = await checkingIn(({device}) => {
    device.locate = () => new Promise(() => {});
  });

  await phone.tap('Check in without it');

  expect(await screen.findByLabelText('Check out')).toBeVisible();
});

test('another store leads back to the open visit, whose notes outlive a restart', async () => {
  const {phone, stores} = await checkingIn();
  await phone.type('Notes', 'Wants a fridge');

  await phone.restart();
  await phone.open('Customer', {id: stores[1]});
  await phone.tap('Back to the visit');

  expect(await screen.findByDisplayValue('Wants a fridge')).toBeVisible();
});

test("a manager sees a visit's note and photo", async () => {
  const {phone, manager, sentVisit} = await checkingIn();
  await phone.type('Notes', 'Wants a fridge');
  await phone.tap('Photo');
  await phone.tap('Take the photo');
  await phone.tap('Check out');
  const {photoId} = await sentVisit();
  await waitFor(() => expect(phone.line.passed).toContain(`/photos/${photoId}`));
  screen.unmount();

  const managersPhone = await openPhone(manager);
  await managersPhone.open('Visits');
  await managersPhone.tap('Bar');

  expect(await screen.findByText('Wants a fridge')).toBeVisible();
  expect(await screen.findByLabelText('Photo of the visit')).toBeVisible();
});

test('a visit lists only what was done between check-in and check-out', async () => {
  const {manager, rep, trade, store} = await newTrade();
  await trade.orders(1);
  const visitId = await rep.send('visit', checkInAt(store));
  await trade.orders(2);
  await rep.send('visitCheckOut', {visitId, note: '', photoId: null});
  await trade.orders(3);
  const phone = await openPhone(manager);

  await phone.open('Visit', {id: visitId});

  expect(await screen.findByText(/SO-/)).toHaveTextContent(/SO-0002/);
});
