import {elementsOfBrackets, elementsOfLink, elementsOfString, SEPARATOR} from './elements';
import {expandUpcE, hasRightCheckDigit} from './gtin';
import type {Reading} from './label';
import {labelOf} from './labelOf';
import type {Symbology} from './symbology';

/** More than any label holds. */
const MAX_LENGTH = 1_000;

/** Scanners can put a symbology identifier first. These ones announce GS1 elements. */
const AIM_PREFIX = /^\][A-Za-z]\d/;
const GS1_PREFIXES = [']C1', ']d2', ']Q3', ']e0', ']J1'];
const PLAIN_CODE_128 = ']C0';
const EAN_8 = ']E4';

/** Cameras drop the GS1 marker, so a label is also known by the whole key that it opens with. */
const OPENS_WITH_KEY = /^(0[12]\d{14}|00\d{18})/;

export function withoutAimPrefix(scanned: string): string {
  return scanned.trim().replace(AIM_PREFIX, '');
}

function readGtin(digits: string): Reading {
  return hasRightCheckDigit(digits) ? {gtin: digits.padStart(14, '0')} : {error: 'check-digit'};
}

/** Typed, eight digits can be EAN-8 or UPC-E. No EAN-8 in open trade starts with 0. */
function isUpcE(digits: string, symbology: Symbology): boolean {
  if (symbology === 'upc-e') return /^(\d{6}|[01]\d{6,7})$/.test(digits);
  if (symbology === 'ean-8' || !/^[01]\d{7}$/.test(digits)) return false;
  const couldBeEan8 = digits.startsWith('1') && hasRightCheckDigit(digits);
  return !couldBeEan8 && hasRightCheckDigit(expandUpcE(digits));
}

/** Reads EAN, UPC, ITF-14, GS1 element strings and GS1 Digital Link. It never throws. */
export function readBarcode(scanned: string, symbology: Symbology): Reading {
  if (scanned.length > MAX_LENGTH) return {error: 'malformed'};
  const prefix = AIM_PREFIX.exec(scanned.trim())?.[0] ?? '';
  const text = withoutAimPrefix(scanned);

  if (!text) return {error: 'empty'};
  if (GS1_PREFIXES.includes(prefix)) return labelOf(elementsOfString(text));
  if (isUpcE(text, prefix === EAN_8 ? 'ean-8' : symbology)) return readGtin(expandUpcE(text));
  if (/^(\d{8}|\d{12,14})$/.test(text)) return readGtin(text);
  if (prefix === PLAIN_CODE_128) return {plain: text};
  if (text.includes(SEPARATOR) || OPENS_WITH_KEY.test(text)) return labelOf(elementsOfString(text));
  if (/^\(\d{2,4}\)/.test(text)) return labelOf(elementsOfBrackets(text));
  const linked = elementsOfLink(text);
  return linked ? labelOf(linked) : {plain: text};
}

/** What a reading is looked up by: its 14-digit GTIN, or an in-house code as it is. */
function keyOfReading(reading: Reading): string | undefined {
  if ('error' in reading) return undefined;
  return 'plain' in reading ? reading.plain : reading.gtin;
}

/** The key of a barcode as it stands on a product. */
export function barcodeKey(barcode: string): string {
  return keyOfReading(readBarcode(barcode, 'typed')) ?? barcode;
}

/** A key as people know it from the label: the shortest GTIN that still means the same. */
export function printedForm(key: string): string {
  if (!/^\d{14}$/.test(key)) return key;
  return (
    [8, 12, 13].map(length => key.slice(-length)).find(form => barcodeKey(form) === key) ?? key
  );
}
