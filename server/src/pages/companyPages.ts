import {field} from '@draybook/domain';
import type {FastifyReply} from 'fastify';
import {sql} from 'kysely';
import {z} from 'zod';
import {AccountProblem} from '../accounts/AccountProblem';
import {createCompany, maySignUp} from '../accounts/companies';
import {accountFor} from '../accounts/users';
import type {Database} from '../database/schema';
import type {Routes} from '../http/Routes';
import {credentials} from './formFields';
import {show, submit} from './show';
import {letIn} from './signInPages';

const currencies = Intl.supportedValuesOf('currency');

function isKnownToIntl(timeZone: string): boolean {
  try {
    return Boolean(new Intl.DateTimeFormat('en', {timeZone}));
  } catch {
    return false;
  }
}

/** Days are worked out by both PostgreSQL and Intl, whose lists of zone names differ. */
async function readTimeZones(db: Database): Promise<string[]> {
  const {rows} = await sql<{name: string}>`
    select name from pg_timezone_names
    where name ~ '^(Africa|America|Asia|Atlantic|Australia|Europe|Indian|Pacific)/|^UTC$'
    order by name
  `.execute(db);
  return rows.map(row => row.name).filter(isKnownToIntl);
}

export const companyPages: Routes = async (server, services) => {
  const {db, clock, policy} = services;
  let timeZones: string[] = [];

  const companyForm = credentials.extend({
    company: field.name,
    currency: z.enum(currencies, 'required'),
    timeZone: z.string('required').refine(zone => timeZones.includes(zone), 'required'),
    name: field.name,
  });

  function showForm(reply: FastifyReply, errors = {}): FastifyReply {
    return show(reply, 'newCompany', {errors, currencies, timeZones});
  }

  server.addHook('preHandler', async () => {
    if (!(await maySignUp(db, policy))) throw new AccountProblem('signUpClosed');
    if (timeZones.length === 0) timeZones = await readTimeZones(db);
  });

  server.get('/companies/new', async (_request, reply) => showForm(reply));

  server.post('/companies/new', (request, reply) =>
    submit(
      reply,
      async () => {
        const {company, currency, timeZone, ...person} = companyForm.parse(request.body);
        const founder = await accountFor(db, clock(), person);
        const orgId = await createCompany(db, policy, {name: company, currency, timeZone}, founder);
        return letIn(services, reply, founder.id, `/companies/${orgId}/people`);
      },
      errors => showForm(reply, errors),
    ),
  );
};
