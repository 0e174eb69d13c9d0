import {expect, test} from 'vitest';
import {createScanGate} from './scanGate';

const frames = (count, everyMs) => Array.from({length: count}, (_, frame) => frame * everyMs);

test('a code reported 30 times in a second counts once', () => {
  const isNew = createScanGate();

  expect(frames(30, 33).filter(ms => isNew('lager', ms))).toEqual([0]);
});

test('a code that stays in view for a minute counts once', () => {
  const isNew = createScanGate();

  expect(frames(600, 100).filter(ms => isNew('lager', ms))).toEqual([0]);
});

test('a code counts again after 2 seconds out of view', () => {
  const isNew = createScanGate();
  isNew('lager', 0);

  expect(isNew('lager', 2_000)).toBe(true);
});

test('two codes that take turns in the view count once each', () => {
  const isNew = createScanGate();

  const counted = ['lager', 'stout', 'lager', 'stout'].filter((code, frame) =>
    isNew(code, frame * 33),
  );

  expect(counted).toEqual(['lager', 'stout']);
});
