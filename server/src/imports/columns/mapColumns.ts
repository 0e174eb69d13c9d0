import {
  importFields,
  type ColumnMapping,
  type ImportField,
  type ImportKind,
} from '@draybook/domain';
import {HttpProblem} from '../../http/problems';
import {columnNames} from './columnNames';
import {listColumnOf} from './listColumns';
import {wordsOf} from './words';

const {compare} = new Intl.Collator('en', {sensitivity: 'base', ignorePunctuation: true});

/** The column of this name, give or take letter case, accents, spaces and punctuation. */
export function findColumn(name: string, columns: string[]): string | undefined {
  return columns.includes(name) ? name : columns.find(column => compare(column, name) === 0);
}

function mustFindColumn(name: string, columns: string[]): string {
  const column = findColumn(name, columns);
  if (column) return column;
  throw new HttpProblem(400, 'invalid', `The file has no column named "${name}".`, {columns});
}

/** Gives each field in turn the column whose name fits it best, of those that are still free. */
export function guessColumns(
  kind: ImportKind,
  columns: string[],
  fields: readonly ImportField[] = importFields[kind],
): ColumnMapping {
  const mapping: ColumnMapping = {};
  let free = columns
    .filter(column => !listColumnOf(column))
    .map(column => ({column, words: wordsOf(column)}));
  for (const field of fields) {
    const {likely = [], never} = columnNames[kind][field] ?? {};
    const fitting = likely.flatMap(name => free.filter(({words}) => name.test(words)));
    const best = fitting.find(({words}) => !never?.test(words));
    if (best) mapping[field] = best.column;
    free = free.filter(each => each !== best);
  }
  return mapping;
}

/** The chosen columns, and a guess among the rest for each field that wasn't mentioned. */
export function mapColumns(
  kind: ImportKind,
  columns: string[],
  chosen: ColumnMapping,
): ColumnMapping {
  const named: ColumnMapping = {};
  for (const field of importFields[kind]) {
    if (chosen[field]) named[field] = mustFindColumn(chosen[field], columns);
  }
  const guessed = guessColumns(
    kind,
    columns.filter(column => !Object.values(named).includes(column)),
    importFields[kind].filter(field => chosen[field] === undefined),
  );
  // Whoever names the barcode's column has said what makes a row a product.
  if (named.barcode) delete guessed.itemNumber;
  return {...named, ...guessed};
}
