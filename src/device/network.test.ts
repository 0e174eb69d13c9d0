import {setImmediate as settle} from 'node:timers/promises';
import {setConnection} from '../../tests/native/fakes/smallModules';
import {network} from './network';

async function reportsOf(connection) {
  setConnection({type: 'wifi', isConnected: true});
  const reports = [];
  const stop = network.watch(isConnected => reports.push(isConnected));
  await settle();
  setConnection(connection);
  stop();
  return {first: reports[0], last: reports.at(-1)};
}

test('the present state is reported first, and then a lost signal', async () => {
  expect(await reportsOf({type: 'none', isConnected: false})).toEqual({first: true, last: false});
});

test('an unknown state counts as connected', async () => {
  expect(await reportsOf({type: 'unknown', isConnected: null})).toMatchObject({last: true});
});

test('no outside address is called to test the internet', async () => {
  const calls = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('No network'));

  await reportsOf({type: 'cellular', isConnected: true});

  expect(calls).not.toHaveBeenCalled();
});
