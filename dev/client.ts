import {randomUUID} from 'node:crypto';
import {
  BooksEditor,
  emptyBooks,
  type Books,
  type Entity,
  type Payloads,
  type Role,
  type Rows,
  type Submission,
  type SyncPage,
  type TableName,
} from '@draybook/domain';

export type Login = {userId: string; orgId: string; accessToken: string; refreshToken: string};

export type Answer = {status: number; body: Record<string, unknown>};

/** A payload whose id is made up when it is left out. */
export type Given<Name extends Entity> = Omit<Payloads[Name], 'id'> & {id?: string};

type ItemFields = Partial<Pick<Submission, 'id' | 'createdAt' | 'sentAt'>>;

/** One person calling the API over HTTP, for the demo, the tests and the benchmarks. */
export class Client {
  readonly userId: string;
  readonly headers: Record<string, string>;

  constructor(
    readonly serverUrl: string,
    readonly login: Login,
    private readonly clock: () => Date = (): Date => new Date(),
  ) {
    this.userId = login.userId;
    this.headers = {authorization: `Bearer ${login.accessToken}`, 'x-org-id': login.orgId};
  }

  async request(method: string, path: string, body?: object): Promise<Answer> {
    const response = await fetch(this.serverUrl + path, {
      method,
      headers: body ? {...this.headers, 'content-type': 'application/json'} : this.headers,
      body: JSON.stringify(body),
    });
    return {status: response.status, body: JSON.parse(await response.text())};
  }

  /** Like `request`, but anything other than success throws. */
  async call<Body>(method: string, path: string, body?: object): Promise<Body> {
    return succeeded(await this.request(method, path, body), `${method} ${path}`) as Body;
  }

  /** Posts a command, and returns whatever the server answers. */
  attempt<Name extends Entity>(
    entity: Name,
    given: Given<Name>,
    item?: ItemFields,
  ): Promise<Answer> {
    const payload = {id: randomUUID(), ...given};
    const createdAt = this.clock().toISOString();
    return this.request('POST', '/outbox', {id: randomUUID(), entity, payload, createdAt, ...item});
  }

  /** Posts a command that has to succeed, and returns its payload's id. */
  async send<Name extends Entity>(
    entity: Name,
    given: Given<Name>,
    item?: ItemFields,
  ): Promise<string> {
    const id = given.id ?? randomUUID();
    succeeded(await this.attempt(entity, {...given, id}, item), entity);
    return id;
  }

  record<Table extends TableName>(table: Table, id: string): Promise<Rows[Table]> {
    return this.call('GET', `/records/${table}/${id}`);
  }

  async pull(since = ''): Promise<SyncPage[]> {
    const page = await this.call<SyncPage>('GET', `/sync?since=${since}`);
    return page.hasMore ? [page, ...(await this.pull(page.cursor))] : [page];
  }

  /** What this person's phone would hold after a first sync. */
  async books(): Promise<Books> {
    const editor = new BooksEditor(emptyBooks());
    for (const page of await this.pull()) editor.applyPage(page);
    return editor.books;
  }
}

function succeeded({status, body}: Answer, what: string): Answer['body'] {
  if (status !== 200) throw new Error(`${what} answered ${status}: ${JSON.stringify(body)}`);
  return body;
}

export function clientsOf(
  serverUrl: string,
  logins: Record<Role, Login>,
  clock?: () => Date,
): Record<Role, Client> {
  return {
    manager: new Client(serverUrl, logins.manager, clock),
    keeper: new Client(serverUrl, logins.keeper, clock),
    rep: new Client(serverUrl, logins.rep, clock),
    driver: new Client(serverUrl, logins.driver, clock),
  };
}
