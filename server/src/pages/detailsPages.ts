import {field} from '@draybook/domain';
import type {FastifyReply} from 'fastify';
import {getCountries} from 'libphonenumber-js';
import {z} from 'zod';
import {companyOf} from '../accounts/companies';
import type {Routes} from '../http/Routes';
import {country, inCompany} from './formFields';
import {show, submit} from './show';

const detailsForm = z.object({
  name: field.name,
  address: field.text(300).transform(lines => lines.replace(/\s*\n\s*/g, '\n')),
  taxNumber: field.text(50),
  country,
});

/** Where an administrator edits what papers and texts say of the company. */
export const detailsPages: Routes = async (server, {db}) => {
  function showForm(reply: FastifyReply, orgId: string, more: object): FastifyReply {
    return show(reply, 'details', {orgId, countries: getCountries(), ...more});
  }

  server.get(
    '/companies/:orgId/details',
    {schema: {params: inCompany}},
    async ({params: {orgId}}, reply) => showForm(reply, orgId, {typed: await companyOf(db, orgId)}),
  );

  server.post(
    '/companies/:orgId/details',
    {schema: {params: inCompany}},
    ({params: {orgId}, body}, reply) =>
      submit(
        reply,
        async () => {
          await db
            .updateTable('orgs')
            .set(detailsForm.parse(body))
            .where('id', '=', orgId)
            .execute();
          return reply.redirect(`/companies/${orgId}/people?done=detailsSaved`, 303);
        },
        errors => showForm(reply, orgId, {errors}),
      ),
  );
};
