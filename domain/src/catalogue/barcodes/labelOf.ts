import {hasRightCheckDigit} from './gtin';
import {fixedLengthOf, type Element} from './identifiers';
import type {BadLabel, BarcodeError, Label} from './label';

/** `YYMMDD` as a day of this century. Day 00 means the last of the month. */
function dayOfDigits(digits: string): string | undefined {
  const [yy, mm] = [digits.slice(0, 2), digits.slice(2, 4)];
  const lastDay = new Date(Date.UTC(2000 + Number(yy), Number(mm), 0)).getUTCDate();
  const day = Number(digits.slice(4)) || lastDay;
  if (mm < '01' || mm > '12' || day > lastDay) return undefined;
  return `20${yy}-${mm}-${String(day).padStart(2, '0')}`;
}

function errorIn([identifier, value]: Element): BarcodeError | undefined {
  const fixedLength = fixedLengthOf(identifier);
  if (value.length < (fixedLength ?? 1)) return 'truncated';
  if (fixedLength && (value.length > fixedLength || /\D/.test(value))) return 'malformed';
  if (/^0[0-3]$/.test(identifier) && !hasRightCheckDigit(value)) return 'check-digit';
  if (/^1[1-7]$/.test(identifier) && !dayOfDigits(value)) return 'date';
  if (/^3[07]$/.test(identifier) && !/^(?!0+$)\d{1,8}$/.test(value)) return 'malformed';
  if (identifier === '10' && !/^[ -~]{1,20}$/.test(value)) return 'malformed';
  return undefined;
}

/** Checks every element, and keeps those that matter at a dock. */
export function labelOf(elements: Element[] | BadLabel): Label | BadLabel {
  if ('error' in elements) return elements;
  const error = elements.map(errorIn).find(Boolean);
  if (error) return {error};

  const values = new Map(elements);
  const contradictsItself = elements.some(
    ([identifier, value]) => values.get(identifier) !== value,
  );
  if (contradictsItself) return {error: 'malformed'};

  const label: Label = {};
  for (const [identifier, value] of values) {
    if (identifier === '00') label.sscc = value;
    // The count belongs to the contents (02), so they win over the pallet's own GTIN (01).
    if (identifier === '02' || (identifier === '01' && !values.has('02'))) label.gtin = value;
    if (identifier === '10') label.lot = value;
    if (identifier === '15') label.bestBefore = dayOfDigits(value);
    if (identifier === '17') label.expiry = dayOfDigits(value);
    if (identifier === '37' || (identifier === '30' && !values.has('37'))) label.count = +value;
  }
  if (values.has('02') && !label.count) label.lacksCount = true;
  return label;
}
