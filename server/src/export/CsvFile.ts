import type {TableName} from '@draybook/domain';
import type {Scope} from '../reports/scope';
import type {Cell} from './csv';
import type {Names} from './names';
import type {Source} from './sources';

/** How to fill each column, by its heading. */
export type Columns<Row> = Record<string, (row: Row) => Cell>;

/** Its first page holds the headings. */
export type CsvFile = {name: string; pages(scope: Scope, names: Names): AsyncIterable<Cell[][]>};

/** Each of these tables is in at least one file. */
export type FilesOf<Tables extends TableName | 'stock' | 'stockMoves'> = Record<
  Tables,
  [CsvFile, ...CsvFile[]]
>;

export function csvFile<Row>(
  name: string,
  source: Source<Row>,
  columnsOf: (names: Names) => Columns<NoInfer<Row>>,
): CsvFile {
  return {
    name: `${name}.csv`,
    async *pages(scope, names) {
      const columns = columnsOf(names);
      const fillers = Object.values(columns);
      yield [Object.keys(columns)];
      for await (const rows of source(scope)) yield rows.map(row => fillers.map(fill => fill(row)));
    },
  };
}
