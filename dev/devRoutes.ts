import {DAY_MS, field, roles, type Role} from '@draybook/domain';
import {randomUUID} from 'node:crypto';
import {z} from 'zod';
import {changeMember} from '../server/src/accounts/members';
import {findUserByEmail} from '../server/src/accounts/users';
import {HttpProblem} from '../server/src/http/problems';
import type {Routes} from '../server/src/http/Routes';
import {demoBarcodes} from './demo/barcodes';
import {demoLogins, demoPerson} from './demo/people';
import {foundWithStaff, hire, loginOf, type Person} from './logins';

const place = z.object({
  timeZone: z.string().default('UTC'),
  currency: z.enum(Intl.supportedValuesOf('currency')).default('USD'),
});

function testPerson(role: Role): Person {
  return {name: `Test ${role}`, email: `${role}-${randomUUID()}@example.com`};
}

/** Routes for the preview, the tests and the benchmarks. They sign anyone in, so they never ship. */
export const devRoutes: Routes = async (server, services) => {
  server.post(
    '/dev/tokens/:login',
    {schema: {hide: true, params: z.object({login: z.enum(demoLogins)})}},
    async ({params}) => {
      const user = await findUserByEmail(services.db, demoPerson(params.login).email);
      if (!user) throw new HttpProblem(404, 'notFound', 'This server has no demo company.');
      return loginOf(services, user.id);
    },
  );

  server.post('/dev/companies', {schema: {hide: true, querystring: place}}, ({query}) =>
    foundWithStaff(services, {name: 'Test Drinks', ...query}, testPerson),
  );

  server.post(
    '/dev/companies/:orgId/people/:role',
    {schema: {hide: true, params: z.object({orgId: field.id, role: z.enum(roles)})}},
    ({params: {orgId, role}}) => hire(services, orgId, role, testPerson(role)),
  );

  server.post(
    '/dev/companies/:orgId/leavers/:id',
    {schema: {hide: true, params: z.object({orgId: field.id, id: field.id})}},
    async ({params: {orgId, id}}) => {
      await changeMember(services.db, orgId, {id, active: false}, services.clock());
      return {};
    },
  );

  server.post(
    '/dev/people/:userId/expired-token',
    {schema: {hide: true, params: z.object({userId: field.id})}},
    ({params}) => loginOf({...services, clock: () => new Date(Date.now() - DAY_MS)}, params.userId),
  );

  server.get('/dev/barcodes', {schema: {hide: true}}, async () => demoBarcodes());
};
