import type {Entity, Payloads} from '@draybook/domain';

/** With the id of a known record the form edits it, and otherwise it makes a new one. */
export type RecordFormParams<Name extends Entity> = {
  initial?: Partial<Payloads[Name]>;
  /** The refused item that is being fixed. */
  refused?: Payloads[Name];
};
