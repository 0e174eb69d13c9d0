import {
  commands,
  tableNames,
  tryCommand,
  type Attempt,
  type Books,
  type Changes,
  type Entity,
  type Outcome,
  type Payloads,
} from '@draybook/domain';
import {Failure} from '../services/problems';

export function isCreatedBy(changes: Changes, id: string, books: Books): boolean {
  return tableNames.some(table => !books[table][id] && changes[table]?.some(row => row.id === id));
}

export function mustPass(attempt: Attempt, books: Books): Outcome['changes'] {
  const {changes, refusal} = tryCommand(attempt, books);
  if (refusal) throw new Failure(refusal);
  return changes;
}

/** As the server will see it: JSON has no `undefined`. */
export function parsed<Name extends Entity>(entity: Name, given: Payloads[Name]): Payloads[Name] {
  const {data: payload} = commands[entity].schema.safeParse(JSON.parse(JSON.stringify(given)));
  if (!payload) throw new Failure({code: 'invalid'});
  return payload;
}
