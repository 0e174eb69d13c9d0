import {field} from '@draybook/domain';
import type {FastifyReply} from 'fastify';
import {z} from 'zod';

/** The days that a download covers. Either end may be left out. */
export const openPeriod = z
  .object({from: field.day.optional(), to: field.day.optional()})
  .refine(({from, to}) => !from || !to || from <= to, {error: 'endsBeforeStart', path: ['to']});

/** Names the file that an answer holds, in the few characters that are safe in a header. */
export function asFile(reply: FastifyReply, name: string, kind: 'pdf' | 'zip'): FastifyReply {
  const words =
    name
      .normalize('NFD')
      .replace(/\p{M}/gu, '')
      .match(/[a-z\d]+/gi) ?? [];
  return reply
    .type(`application/${kind}`)
    .header('content-disposition', `attachment; filename="${words.join('-')}.${kind}"`);
}
