import {dayOf, type Period} from '@draybook/domain';
import type {FastifyReply} from 'fastify';
import {Readable} from 'node:stream';
import type {Caller} from '../accounts/caller';
import {asFile} from '../http/download';
import {HttpProblem} from '../http/problems';
import type {Services} from '../services';
import {spooled} from './spooled';
import {zipOf} from './zipOf';

/** For one company in one process. Each has a temporary file until it is downloaded. */
const MOST_AT_ONCE = 2;
const LONGEST_PAUSE_MS = 5 * 60_000;

const downloads = new Set<{orgId: string}>();

export function sendExport(
  services: Services,
  caller: Caller,
  {from, to}: Partial<Period>,
  reply: FastifyReply,
): FastifyReply {
  const download = {orgId: caller.orgId};
  if ([...downloads].filter(({orgId}) => orgId === caller.orgId).length >= MOST_AT_ONCE) {
    const message = `This company has ${MOST_AT_ONCE} exports under way. Try again when one has ended.`;
    throw new HttpProblem(429, 'tooManyRequests', message);
  }
  downloads.add(download);

  const period = {from: from ?? '1900-01-01', to: to ?? '2999-12-31'};
  const zip = Readable.from(
    spooled(() => zipOf(services, caller, period)),
    {objectMode: false},
  );
  zip.once('close', () => downloads.delete(download));
  reply.raw.setTimeout(LONGEST_PAUSE_MS, () => reply.raw.destroy());
  const name = `Draybook ${from ?? ''} ${to ?? dayOf(services.clock(), caller.timeZone)}`;
  return asFile(reply, name, 'zip').header('cache-control', 'no-store').send(zip);
}
