import type {Cell} from '../files/sheet';

/** Of two ways to read a file's cells, the one that all the cells with a single meaning agree on. */
export function agreedReading<Way extends string>(
  cells: Cell[],
  ways: readonly Way[],
  meaningsOf: (cell: Cell) => Record<Way, unknown>,
): Way | undefined {
  const shown = [...new Set(cells)].flatMap(cell => {
    const meanings = meaningsOf(cell);
    const fitting = ways.filter(way => meanings[way] !== undefined);
    return fitting.length === 1 ? fitting : [];
  });
  return new Set(shown).size === 1 ? shown[0] : undefined;
}
