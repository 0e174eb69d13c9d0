import {motor} from '../../tests/native/fakes/smallModules';
import {buzz} from './buzz';

test.each([
  ['counted', [50]],
  ['over', [90, 90]],
  ['unknown', [550]],
])('"%s" has its own rhythm, also on a silenced phone', (kind, pulsesMs) => {
  buzz(kind);

  const [pulses, options] = motor.triggerPattern.mock.lastCall;
  expect(pulses.map(pulse => pulse.duration)).toEqual(pulsesMs);
  expect(options.ignoreAndroidSystemSettings).toBe(true);
});
