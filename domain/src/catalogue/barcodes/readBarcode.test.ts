import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {checkDigitOf} from './gtin';
import {barcodeKey, printedForm, readBarcode} from './readBarcode';

const GS = '\u001d';
const gtin = '19521000000015';
const checked = digits => digits + checkDigitOf(digits);

describe('a GTIN', () => {
  test.each([
    ['95210001', 'ean-8', '00000095210001'],
    ['884912129741', 'upc-a', '00884912129741'],
    ['0884912129741', 'ean-13', '00884912129741'],
    [']E09521000000018', 'ean-13', '09521000000018'],
    [gtin, 'itf', gtin],
    [' 9521000000018\r\n', 'typed', '09521000000018'],
  ])('%j from %s is padded to 14 digits', (text, symbology, expected) => {
    expect(readBarcode(text, symbology)).toEqual({gtin: expected});
  });

  test('with a wrong check digit is an error', () => {
    expect(readBarcode('9521000000019', 'ean-13')).toEqual({error: 'check-digit'});
  });

  test('is printed in its shortest usual form', () => {
    expect(printedForm('00884912129741')).toBe('884912129741');
  });

  test('in its printed form always leads back to itself', () => {
    const gtins = fc.stringMatching(/^\d{1,13}$/).map(digits => checked(digits.padStart(13, '0')));
    const leadsBack = fc.property(gtins, key => {
      expect(barcodeKey(printedForm(key))).toBe(key);
    });
    fc.assert(leadsBack, {seed: 1, numRuns: 2_000});
  });
});

describe('a UPC-E', () => {
  test.each([
    ['123450', '01200000345'],
    ['123451', '01210000345'],
    ['123452', '01220000345'],
    ['123453', '01230000045'],
    ['123454', '01234000005'],
    ['123457', '01234500007'],
  ])('%s stands for %s', (six, upcA) => {
    const expected = {gtin: `00${checked(upcA)}`};

    expect(readBarcode(six, 'upc-e')).toEqual(expected);
    expect(readBarcode(`0${six}${checkDigitOf(upcA)}`, 'typed')).toEqual(expected);
  });

  test('is not seen in an EAN-8 with the same digits', () => {
    expect(readBarcode('01234572', 'ean-8')).toEqual({gtin: '00000001234572'});
  });
});

describe('a GS1 label', () => {
  const pallet = {gtin, bestBefore: '2027-09-30', count: 40, lot: 'L2641'};

  test.each([
    ['from a scanner', `]C102${gtin}152709303740${GS}10L2641`],
    ['from a camera', `02${gtin}152709303740${GS}10L2641`],
    ['with spare separators', `${GS}02${gtin}${GS}10L2641${GS}15270930${GS}3740${GS}`],
    ['as printed', `(02) ${gtin} (15) 270930 (37) 40 (10) L2641`],
    ['as a Digital Link', `https://example.com/shop/01/${gtin}/10/L%32641?15=270930&37=40&from=ad`],
    [
      'with elements that a dock ignores',
      `02${gtin}310200150011270101152709303740${GS}10L2641${GS}91X`,
    ],
  ])('%s gives product, lot, date and count', (_, text) => {
    expect(readBarcode(text, 'code-128')).toEqual(pallet);
  });

  test('with day 00 means the last day of the month', () => {
    expect(readBarcode(`01${gtin}17280200`, 'code-128')).toEqual({gtin, expiry: '2028-02-29'});
  });

  test.each([
    [`01${gtin}15270229`, 'date'],
    [`01${gtin}15271301`, 'date'],
    [`01${gtin}1527`, 'truncated'],
    [`01${gtin}10`, 'truncated'],
    [`01${gtin}55123`, 'unknown-ai'],
    ['0119521000000016', 'check-digit'],
    [`02${gtin}370`, 'malformed'],
    [`02${gtin}37AB`, 'malformed'],
    [`01${gtin}10A${GS}10B`, 'malformed'],
    [`https://example.com/01/${gtin}/10/%E0`, 'malformed'],
  ])('%j is the error %s', (text, error) => {
    expect(readBarcode(text, 'code-128')).toEqual({error});
  });
});

test.each(['CASK-9', '10442', '01-b-07', 'https://example.com/beer'])(
  '%s is an in-house code',
  text => {
    expect(readBarcode(text, 'typed')).toEqual({plain: text});
  },
);

test('no text makes the reader throw', () => {
  const piece = fc.oneof(
    fc.constantFrom(
      ']C1',
      ']Q1',
      '01',
      '(01)',
      '(15)',
      '37',
      gtin,
      GS,
      'https://a/01/',
      '?',
      '%',
      '/10/',
    ),
    fc.stringMatching(/^\d{1,8}$/),
    fc.string({unit: 'binary', maxLength: 4}),
  );
  const symbology = fc.constantFrom('upc-e', 'ean-8', 'code-128', 'qr', 'typed');
  const neverThrows = fc.property(fc.array(piece), symbology, (pieces, kind) => {
    expect(() => readBarcode(pieces.join(''), kind)).not.toThrow();
  });
  fc.assert(neverThrows, {seed: 1, numRuns: 5_000});
});
