import type {Actor, Entity, Payloads} from '@draybook/domain';
import type {BookReader} from './BookReader';

/** For each command, the function that reads the rows which its rule looks at. */
export type Readers<Names extends Entity> = {
  [Name in Names]: (payload: Payloads[Name], read: BookReader, actor: Actor) => Promise<unknown>;
};
