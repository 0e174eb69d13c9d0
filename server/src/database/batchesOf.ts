/** Few enough that preparing them holds up no other request. */
const ROWS_AT_ONCE = 1_000;

export function batchesOf<Item>(items: readonly Item[], size = ROWS_AT_ONCE): Item[][] {
  const length = Math.ceil(items.length / size);
  return Array.from({length}, (_, place) => items.slice(place * size, (place + 1) * size));
}
