import {addDays, checkDigitOf} from '@draybook/domain';
import {barcodes} from './company';

export function ssccOf(serial) {
  const digits = `39521000${String(serial).padStart(9, '0')}`;
  return digits + checkDigitOf(digits);
}

/** The three barcodes on a pallet of lager, from the top. */
export function palletLabel({cases = 10, lot = 'L1', daysLeft = 400, serial = 1} = {}) {
  const bestBefore = addDays(new Date().toISOString().slice(0, 10), daysLeft);
  return [
    `02${barcodes.lagerCase}15${bestBefore.slice(2).replace(/-/g, '')}`,
    `37${cases}\u001d10${lot}`,
    `00${ssccOf(serial)}`,
  ];
}
