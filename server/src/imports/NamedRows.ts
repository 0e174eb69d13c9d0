/** The suppliers, routes or the like that a file's cells name, with those that it brings along. */
export class NamedRows<Row extends {name: string; archived: boolean}> {
  readonly added: Row[] = [];
  private readonly byKey: Map<string, Row>;

  constructor(
    known: Record<string, Row>,
    private readonly keyOf: (name: string) => string,
  ) {
    // Of two with one name, the one in use comes last and wins.
    const rows = Object.values(known).sort((a, b) => Number(b.archived) - Number(a.archived));
    this.byKey = new Map(rows.map(row => [keyOf(row.name), row]));
  }

  find(name: string): Row | undefined {
    return this.byKey.get(this.keyOf(name));
  }

  add(row: Row): Row {
    this.byKey.set(this.keyOf(row.name), row);
    this.added.push(row);
    return row;
  }
}
