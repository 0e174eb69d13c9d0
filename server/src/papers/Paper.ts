/** One whose value is empty is left out. */
export type Fact = [label: string, value: string | false | null | undefined];

/** A text, or a text with a quieter one under it. */
export type Cell = string | [text: string, detail: string];

/** The column of `words` takes the width that the others leave, and wraps. */
export type Column = {heading: string; kind: 'words' | 'label' | 'figure'; cells: Cell[]};

export type Block =
  | {kind: 'table'; title?: string; columns: Column[]}
  /** The first is the one that counts, and is set large. */
  | {kind: 'totals'; totals: Fact[]}
  | {kind: 'note'; title?: string; text: string}
  | {kind: 'signatures'; labels: string[]};

export type Party = {label: string; name: string; details: string[]};

/** What a paper says, already in words. The template decides how it looks. */
export type Paper = {
  title: string;
  /** The document's number, or a statement's period. */
  reference: string;
  /** Why it doesn't stand, or not yet. */
  warning?: string | false | null;
  party: Party;
  facts: Fact[];
  blocks: Block[];
};

export type ColumnOf<Row> = [heading: string, kind: Column['kind'], cellOf: (row: Row) => Cell];

export function textsOf(cell: Cell = ''): [text: string, detail: string] {
  return typeof cell === 'string' ? [cell, ''] : cell;
}

/** A column with nothing in it is left out, and so is a table without rows. */
export function table<Row>(rows: readonly Row[], of: ColumnOf<Row>[], title?: string): Block[] {
  const columns = of
    .map(([heading, kind, cellOf]) => ({heading, kind, cells: rows.map(cellOf)}))
    .filter(({cells}) => cells.flat().some(Boolean));
  return columns.length > 0 ? [{kind: 'table', title, columns}] : [];
}

export function note(text: string | false | null, title?: string): Block[] {
  return text ? [{kind: 'note', title, text}] : [];
}

/** Joins the parts that there are. */
export function joined(parts: (string | false | null | undefined)[], between = ' · '): string {
  return parts.filter(Boolean).join(between);
}
