type Row = {id: string};

/**
 * The rows of one table that the server has read for a rule. "Not loaded" must never pass for
 * "doesn't exist", or a rule would overwrite a posted document. So it throws.
 */
export class LoadedRows {
  private readonly rows: Record<string, unknown> = {};
  /** Rules look up '' where a record names no other. */
  private readonly askedFor = new Set<string | symbol>(['']);
  private isListed = false;

  readonly byId = new Proxy(this.rows, {
    get: (rows, id): unknown => Reflect.get(rows, this.mustBeLoaded(id)),
    has: (rows, id): boolean => this.mustBeLoaded(id) in rows,
    ownKeys: (rows): string[] => {
      if (!this.isListed)
        throw new Error(`A rule went through ${this.table}, which its reader did not list`);
      return Object.keys(rows);
    },
  });

  constructor(private readonly table: string) {}

  addAskedFor(ids: readonly string[], found: readonly Row[]): void {
    for (const id of ids) this.askedFor.add(id);
    for (const row of found) this.rows[row.id] = row;
  }

  add(id: string, row: unknown): void {
    this.rows[id] = row;
  }

  addListed(found: readonly Row[]): void {
    this.isListed = true;
    for (const row of found) this.rows[row.id] = row;
  }

  private mustBeLoaded(id: string | symbol): string | symbol {
    if (id in this.rows || this.askedFor.has(id)) return id;
    throw new Error(`A rule looked for a row of ${this.table} that its reader did not load`);
  }
}
