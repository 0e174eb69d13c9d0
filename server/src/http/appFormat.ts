import {FORMAT, FORMAT_HEADER} from '@draybook/domain';
import type {FastifyRequest} from 'fastify';
import {HttpProblem} from './problems';

/** Says which side to update, before anything is read. A call that names no format is an ordinary one. */
export async function mustShareFormat({headers}: FastifyRequest): Promise<void> {
  const format = Number(headers[FORMAT_HEADER] ?? FORMAT);
  if (!Number.isInteger(format))
    throw new HttpProblem(400, 'invalid', `${FORMAT_HEADER} must hold a whole number.`);
  if (format < FORMAT) throw new HttpProblem(426, 'appTooOld', 'Update the app.');
  if (format > FORMAT) throw new HttpProblem(426, 'serverTooOld', 'Update the server.');
}
