/**
 * A company's money. Every amount is a whole number of the smallest unit, which is called a cent
 * whatever it is: a yen, a hundredth of a dollar or a thousandth of a rial.
 */
export type Currency = {currency: string; decimals: number};

/** 1250 cents are 12.5 dollars, 1,250 yen or 1.25 rials. */
export function fromCents(cents: number, decimals: number): number {
  return cents / 10 ** decimals;
}

/** Rounds to the nearest cent. */
export function toCents(amount: number, decimals: number): number {
  // In binary, 1.005 × 100 falls just short of 100.5.
  return Math.round(Number((amount * 10 ** decimals).toPrecision(15)));
}
