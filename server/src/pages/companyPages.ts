import {field} from '@draybook/domain';
import type {FastifyReply} from 'fastify';
import {sql} from 'kysely';
import {getCountries} from 'libphonenumber-js';
import {z} from 'zod';
import {mustAllowSignUp} from '../accounts/companies';
import {signUp} from '../accounts/signUp';
import type {Database} from '../database/schema';
import {addressOf} from '../http/rateLimit';
import type {Routes} from '../http/Routes';
import {country, credentials} from './formFields';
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
  const {db, policy} = services;
  let timeZones: string[] = [];

  const companyForm = credentials.extend({
    company: field.name,
    country,
    currency: z.enum(currencies, 'required'),
    timeZone: z.string('required').refine(zone => timeZones.includes(zone), 'required'),
    name: field.name,
  });

  function showForm(reply: FastifyReply, errors = {}): FastifyReply {
    return show(reply, 'newCompany', {errors, countries: getCountries(), currencies, timeZones});
  }

  server.addHook('preHandler', async () => {
    if (timeZones.length === 0) timeZones = await readTimeZones(db);
  });

  server.get('/companies/new', async (_request, reply) => {
    await mustAllowSignUp(db, policy);
    return showForm(reply);
  });

  server.post('/companies/new', (request, reply) =>
    submit(
      reply,
      async () => {
        const {email, password, name, company, ...place} = companyForm.parse(request.body);
        const attempt = {email, password, address: addressOf(request)};
        const {orgId, userId} = await signUp(services, {...place, name: company}, attempt, name);
        return letIn(services, reply, userId, `/companies/${orgId}/people`);
      },
      errors => showForm(reply, errors),
    ),
  );
};
