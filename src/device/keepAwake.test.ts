import {display} from '../../tests/native/fakes/smallModules';
import {keepAwake} from './keepAwake';

test('the display stays on until the last screen that needs it lets go', () => {
  const [letFirstGo, letSecondGo] = [keepAwake(), keepAwake()];

  letFirstGo();
  expect(display.isKeptAwake).toBe(true);

  letSecondGo();
  expect(display.isKeptAwake).toBe(false);
});
