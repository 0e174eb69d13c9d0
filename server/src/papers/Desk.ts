import type {BookReader} from '../outbox/BookReader';
import type {Scope} from '../reports/scope';
import type {Wording} from './wording';

/** What a paper is written with: the company's records at one moment, and the reader's language. */
export type Desk = Wording & {read: BookReader; scope: Scope};
