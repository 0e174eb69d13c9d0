import {expect, test} from 'vitest';
import {seenCodes} from '../../src/device/seenCodes';

test("a frame's codes come with the domain's names for their symbologies", () => {
  const codes = seenCodes([
    {format: 'upc-a', rawValue: '884912129741'},
    {format: 'qr-code', rawValue: 'KEG-17'},
  ]);

  expect(codes).toEqual([
    {symbology: 'upc-a', text: '884912129741'},
    {symbology: 'qr', text: 'KEG-17'},
  ]);
});

test('a code with no text is left out', () => {
  expect(seenCodes([{format: 'data-matrix', rawValue: undefined}])).toEqual([]);
});

test('a code of an unknown format is left out', () => {
  expect(seenCodes([{format: 'unknown', rawValue: '17'}])).toEqual([]);
});
