import type {z} from 'zod';
import type {Role} from './accounts/member';
import type {Books, Changes} from './books';
import type {Actor} from './documents';

/** One thing a person can do: its input, who may do it, and the pure rule that decides it. */
export type Command<Payload> = {
  schema: z.ZodType<Payload>;
  roles: readonly Role[];
  rule: (payload: NoInfer<Payload>, books: Books, actor: Actor) => Changes;
  /** The ids of the records that it can't go without. It waits for a refused item that makes one. */
  needs: (payload: NoInfer<Payload>) => (string | null | undefined)[];
};

export function command<Payload>(parts: Command<Payload>): Command<Payload> {
  return parts;
}
