import {gps} from '../../tests/native/fakes/location';
import {locate} from './locate';

test('a fix is a position', async () => {
  expect(await locate()).toEqual({lat: 40.4, lng: -3.7});
});

test('in a cellar the position is unknown', async () => {
  gps.hasSky = false;

  expect(await locate()).toBeNull();
});

test('with location switched off, no dialog holds up a check-in', async () => {
  gps.isSwitchedOn = false;

  expect(await locate()).toBeNull();
  expect(gps.dialogsDeclined).toBe(0);
});
