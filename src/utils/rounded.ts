/** A half goes away from 0. `Math.round` takes 2.5 to 3, but -2.5 to -2. */
export function rounded(value: number): number {
  return Math.sign(value) * Math.round(Math.abs(value));
}
