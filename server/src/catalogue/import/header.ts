import {importFields, requiredImportFields, type ColumnMapping} from '@draybook/domain';
import {HttpProblem} from '../../http/problems';
import {findColumn, guessColumn} from './columnNames';
import {isFilled, tidy, type Cell} from './sheet';

export const MOST_COLUMNS = 500;

/**
 * Of the top rows, the header is the one that names the most required fields, and then the
 * widest. One name alone doesn't count, since a title such as "Price list" has one too.
 */
export function headerScore(cells: Cell[]): number {
  const names = cells
    .slice(0, MOST_COLUMNS)
    .filter(isFilled)
    .map(cell => tidy(String(cell)));
  const named = new Set(requiredImportFields.flatMap(field => guessColumn(field, names) ?? []));
  return (named.size > 1 ? named.size * MOST_COLUMNS : 0) + names.length;
}

export function isKnownHeader(cells: Cell[]): boolean {
  return headerScore(cells) > MOST_COLUMNS;
}

/** Columns are chosen by name, so one that is blank or repeated gets its position: "Price #4". */
export function columnsOf(header: Cell[]): string[] {
  const names = header.map(cell => tidy(String(cell)));
  return names.map((name, index) =>
    name && names.indexOf(name) === index ? name : `${name} #${index + 1}`.trim(),
  );
}

function mustFindColumn(name: string, columns: string[]): string {
  const column = findColumn(name, columns);
  if (column) return column;
  throw new HttpProblem(400, 'invalid', `The file has no column named "${name}".`, {columns});
}

/** The chosen columns, and a guess among the rest for each field that wasn't mentioned. */
export function mapColumns(columns: string[], chosen: ColumnMapping): ColumnMapping {
  const mapping: ColumnMapping = {};
  for (const field of importFields) {
    if (chosen[field]) mapping[field] = mustFindColumn(chosen[field], columns);
  }
  for (const field of importFields.filter(each => chosen[each] === undefined)) {
    const free = columns.filter(column => !Object.values(mapping).includes(column));
    mapping[field] = guessColumn(field, free);
  }
  return mapping;
}
