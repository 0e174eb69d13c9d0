import {waitFor} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {barcodes} from '../support/company';
import {newDock} from '../support/dock';
import {openPhone} from '../support/phone';

async function startCounting() {
  const {dock, keeper, lager} = await newDock();
  await dock.orders({[lager]: 96});
  const phone = await openPhone(keeper);
  await phone.tap('Harbour Brewing');
  return phone;
}

test('the screen stays on during a count, and may sleep after it', async () => {
  const phone = await startCounting();
  await waitFor(() => expect(phone.display.isKeptAwake).toBe(true));

  await phone.tap('Back');

  await waitFor(() => expect(phone.display.isKeptAwake).toBe(false));
});

test('a screen reader says each scan, also a second of the same case', async () => {
  const phone = await startCounting();

  await phone.scan(barcodes.lagerCase);
  await phone.scan(barcodes.lagerCase);

  await phone.sees('48 counted');
  const spoken = AccessibilityInfo.announceForAccessibility.mock.calls.flat();
  expect(spoken.filter(text => text.includes('Lager'))).toEqual([
    '+24 · Lager (1\u00a0case). 24 counted',
    '+24 · Lager (1\u00a0case). 48 counted',
  ]);
});
