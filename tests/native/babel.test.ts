import {expect, test} from 'vitest';
import babelConfig from '../../babel.config.js';

test('Babel runs the worklets plugin last, without which Reanimated crashes on a phone', () => {
  expect(babelConfig.plugins.at(-1)).toBe('react-native-worklets/plugin');
});
