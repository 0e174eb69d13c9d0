import {createNetwork} from '../../dev/standIns/network';
import {SyncLoop} from './SyncLoop';

/** A loop whose server never answers. `tries` holds the second at which each round began. */
function failingLoop() {
  jest.useFakeTimers({now: 0});
  const tries = [];
  const {parts, controls} = createNetwork();
  const loop = new SyncLoop(
    async () => Promise.reject(tries.push(Date.now() / 1000)),
    () => {},
  );
  loop.start(parts.network);
  return {loop, tries, network: controls};
}

afterEach(() => jest.useRealTimers());

test('failed rounds are tried again after 5 s, 30 s and then every 5 min', async () => {
  const {tries} = failingLoop();

  await jest.advanceTimersByTimeAsync(700_000);

  expect(tries).toEqual([0, 5, 35, 335, 635]);
});

test('reconnecting tries at once', async () => {
  const {tries, network} = failingLoop();
  await jest.advanceTimersByTimeAsync(60_000);

  network.setConnected(true);

  expect(tries.at(-1)).toBe(60);
});

test('a new item waits for the backoff', async () => {
  const {tries, loop} = failingLoop();
  await jest.advanceTimersByTimeAsync(60_000);

  loop.soon();

  expect(tries.at(-1)).toBe(35);
});
