import {field, roles, tableNames} from '@draybook/domain';
import {z} from 'zod';

const version = z.int().nonnegative();

const cursorSchema = z.object({
  role: z.enum(roles),
  /** The write that the phone has caught up with or, during a round, is catching up with. */
  version,
  token: field.id,
  /** Where a round that needs several pages goes on. */
  round: z
    .object({
      from: version,
      table: z.enum([...tableNames, 'stock']),
      after: z.object({version, id: field.id}),
    })
    .optional(),
});

export type Cursor = z.infer<typeof cursorSchema>;

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

/** Undefined for anything that isn't one of our cursors, so that the phone pulls afresh. */
export function decodeCursor(text: string): Cursor | undefined {
  try {
    return cursorSchema.parse(JSON.parse(Buffer.from(text, 'base64url').toString()));
  } catch {
    return undefined;
  }
}
