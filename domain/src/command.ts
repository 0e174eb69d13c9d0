import type {z} from 'zod';
import type {Role} from './accounts/member';
import type {Books, Changes} from './books';
import type {Actor} from './documents';

/** One thing a person can do: its input, who may do it, and the pure rule that decides it. */
export type Command<Payload> = {
  schema: z.ZodType<Payload>;
  roles: readonly Role[];
  rule: (payload: Payload, books: Books, actor: Actor) => Changes;
};

export function command<Payload>(
  schema: z.ZodType<Payload>,
  roles: readonly Role[],
  rule: Command<Payload>['rule'],
): Command<Payload> {
  return {schema, roles, rule};
}
