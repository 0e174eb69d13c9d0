const ROUND_STEPS = [1, 1.5, 2, 2.5, 3, 4, 5, 6, 8, 10];

/** Round values for a chart's axis, lowest first. They take in 0 and every value. */
export function ticksOf(values: number[], smallestStep: number): number[] {
  const low = Math.min(0, ...values);
  const high = Math.max(0, ...values);
  const half = Math.max((high - low) / 2, smallestStep);
  const magnitude = 10 ** Math.floor(Math.log10(half));
  const steps = ROUND_STEPS.map(round => round * magnitude).filter(Number.isInteger);
  const step = Math.min(...steps.filter(each => each >= half));
  const first = Math.floor(low / step);
  const last = Math.max(Math.ceil(high / step), first + 2);
  return Array.from({length: last - first + 1}, (_, index) => (first + index) * step);
}
