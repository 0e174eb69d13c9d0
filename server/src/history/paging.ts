import type {HistoryPage} from '@draybook/domain';

export const PAGE_SIZE = 50;

/** Takes rows that were read with a limit of one more than a page. */
export function pageOf<Row>(rows: Row[], placeOf: (last: Row) => string): HistoryPage<Row> {
  const last = rows[PAGE_SIZE - 1];
  return {
    rows: rows.slice(0, PAGE_SIZE),
    next: last && rows.length > PAGE_SIZE ? placeOf(last) : null,
  };
}
