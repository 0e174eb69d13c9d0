import type {Actor, ImportChoices, ImportCounts, ImportKind, TableName} from '@draybook/domain';
import type {Writes} from '../Plan';

/** What passes between the server and a process that reads uploads. */

export type Job = {
  kind: ImportKind;
  bytes: Buffer;
  choices: ImportChoices & {limit?: number};
  actor: Actor;
  decimals: number;
};

/** Some of the company's rows, as JSON that the server passes on unparsed. */
export type Page = {of: TableName | 'stock' | 'firstTrades'; json: string};

export type Results = {
  /** An `ImportPreview` as JSON, which the server sends on as it is. */
  preview: Buffer;
  writes: Pick<Writes, 'stockCounts'> & {changePages: Buffer[]; counts: ImportCounts};
};

/** A job comes after its pages. */
export type Request = {page: Page} | {job: Job; wants: keyof Results};

export type Answer<Result = Results[keyof Results]> =
  | {result: Result}
  | {problem: [statusCode: number, code: string, message: string, details: object]}
  | {failure: unknown};
