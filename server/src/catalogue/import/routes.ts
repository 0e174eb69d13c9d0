import {importLimits, managers, mustHaveRole, type ImportField} from '@draybook/domain';
import multipart from '@fastify/multipart';
import type {FastifyRequest} from 'fastify';
import {z} from 'zod';
import {HttpProblem} from '../../http/problems';
import type {Routes} from '../../http/Routes';
import {fileTooLarge} from './fileProblems';
import {importProducts, previewImport} from './importProducts';
import {readTable} from './readTable';

/** Room for the multipart lines around the file. */
const ENVELOPE_BYTES = 64 * 1024;

const column = z
  .string()
  .optional()
  .describe("A column's name. Left out it is guessed, and empty it is not read");

const columns = z.object({
  name: column,
  barcode: column,
  price: column,
  cost: column,
  category: column,
  unit: column,
  caseSize: column,
  caseBarcode: column,
} satisfies Record<ImportField, typeof column>);

const limit = z.coerce
  .number()
  .int()
  .min(0)
  .optional()
  .describe('The most entries to list of each outcome, of the problems and of the warnings');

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

export const importRoutes: Routes = async (server, services) => {
  await server.register(multipart, {limits: {fileSize: importLimits.bytes, files: 1, parts: 10}});
  server.addHook('onRequest', async ({caller}) => mustHaveRole(caller.role, managers));

  server.post(
    '/imports/products/preview',
    {
      schema: {
        summary: 'What importing the multipart `file`, a CSV or XLSX price list, would do',
        querystring: columns.extend({limit}),
      },
    },
    async request => {
      const table = await readTable(await uploadOf(request));
      return previewImport(services, request.caller, table, request.query);
    },
  );

  server.post(
    '/imports/products',
    {schema: {summary: 'Import the multipart `file`, all or nothing', querystring: columns}},
    async request => {
      const table = await readTable(await uploadOf(request));
      return importProducts(services, request.caller, table, request.query);
    },
  );
};
