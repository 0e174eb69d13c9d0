import {
  field,
  importFields,
  importKinds,
  importLimits,
  importQuestions,
  managers,
  mustHaveRole,
  type ImportKind,
} from '@draybook/domain';
import multipart from '@fastify/multipart';
import type {FastifyRequest} from 'fastify';
import {z} from 'zod';
import {actorOf} from '../accounts/caller';
import {HttpProblem} from '../http/problems';
import type {Routes} from '../http/Routes';
import {fileTooLarge} from './files/fileProblems';
import {importFile} from './importFile';
import type {Job} from './process/messages';
import {ReaderPool} from './process/ReaderPool';
import {readKnown} from './readKnown';

/** Room for the multipart lines around the file. */
const ENVELOPE_BYTES = 64 * 1024;

const column = z
  .string()
  .optional()
  .describe("A column's name. Left out it is guessed, and empty it is not read");

const options = z
  .object({
    sheet: z.string().describe('The only sheet to read'),
    decimalMark: z.enum(importQuestions.decimalMark).describe('For figures such as 5.990'),
    dateOrder: z.enum(importQuestions.dateOrder).describe('For dates such as 03/04/2026'),
    knownNames: z.enum(importQuestions.knownNames).describe('For a new barcode under a known name'),
    priceListId: field.id.describe('The price list that the price columns feed'),
    warehouseId: field.id.describe('Where the stock is, unless a row names a warehouse'),
    reason: field.reason.describe('The reason on opening balances and counts'),
    limit: z.coerce
      .number()
      .int()
      .min(0)
      .describe('The most entries of each sort that a preview lists'),
  })
  .partial();

function choicesFor(kind: ImportKind): z.ZodType<Job['choices']> {
  return z
    .object(Object.fromEntries(importFields[kind].map(name => [name, column])))
    .extend(options.shape);
}

async function uploadOf(request: FastifyRequest): Promise<Buffer> {
  if (Number(request.headers['content-length']) > importLimits.bytes + ENVELOPE_BYTES) {
    throw fileTooLarge();
  }
  // Either step fails on a body that is cut short or isn't multipart.
  const part = await request.file().catch(() => undefined);
  const bytes = await part?.toBuffer().catch(() => undefined);
  if (part?.file.truncated) throw fileTooLarge();
  if (!bytes) throw new HttpProblem(400, 'invalid', 'Send the file as the multipart field "file".');
  return bytes;
}

export const importRoutes: Routes = async (server, {db, clock}) => {
  const readers = new ReaderPool();
  await server.register(multipart, {limits: {fileSize: importLimits.bytes, files: 1, parts: 10}});
  server.addHook('onRequest', async ({caller}) => mustHaveRole(caller.role, managers));
  server.addHook('onClose', async () => readers.close());

  async function jobOf(
    request: FastifyRequest,
    kind: ImportKind,
    choices: Job['choices'],
  ): Promise<Job> {
    const bytes = await uploadOf(request);
    return {
      kind,
      choices,
      bytes,
      actor: actorOf(request.caller, clock()),
      decimals: request.caller.decimals,
    };
  }

  for (const kind of importKinds) {
    const querystring = choicesFor(kind);

    server.post(
      `/imports/${kind}/preview`,
      {schema: {summary: `What importing the multipart \`file\` of ${kind} would do`, querystring}},
      async (request, reply) => {
        const {orgId} = request.caller;
        const job = await jobOf(request, kind, request.query);
        const json = await readers.lend(orgId, async reader =>
          reader.run('preview', job, await readKnown(db, orgId, kind)),
        );
        return reply.type('application/json; charset=utf-8').send(json);
      },
    );

    server.post(
      `/imports/${kind}`,
      {schema: {summary: `Import the multipart \`file\` of ${kind}, all or nothing`, querystring}},
      async request => {
        const {orgId} = request.caller;
        const job = await jobOf(request, kind, request.query);
        return readers.lend(orgId, reader => importFile(db, orgId, job, reader));
      },
    );
  }
};
