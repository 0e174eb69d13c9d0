import {field, roles} from '@draybook/domain';
import type {FastifyReply} from 'fastify';
import {z} from 'zod';
import {AccountProblem} from '../accounts/AccountProblem';
import {createInvite, deleteInvite, openInvitesOf} from '../accounts/invites';
import {changeMember, membershipsOf} from '../accounts/members';
import {createResetLink} from '../accounts/passwordResets';
import type {Routes} from '../http/Routes';
import {visitorOf} from './browserSession';
import {show, submit} from './show';

const inCompany = {schema: {params: z.object({orgId: field.id})}};
const onRow = {schema: {params: z.object({orgId: field.id, id: field.id})}};

const checkbox = z.stringbool().default(false);
const inviteForm = z.object({name: field.name, role: z.enum(roles, 'required')});
const memberForm = z.object({role: z.enum(roles, 'required'), isAdmin: checkbox, active: checkbox});

/** Where a company's administrator adds people and sets their roles. */
export const peoplePages: Routes = async (server, services) => {
  const {db, clock, policy} = services;

  server.addHook('preHandler', async request => {
    const {orgId} = inCompany.schema.params.parse(request.params);
    const companies = await membershipsOf(db, (await visitorOf(services, request)).id);
    if (!companies.some(company => company.id === orgId && company.isAdmin)) {
      throw new AccountProblem('notAdministrator');
    }
  });

  async function showPeople(reply: FastifyReply, orgId: string, news = {}): Promise<FastifyReply> {
    const company = await db
      .selectFrom('orgs')
      .selectAll()
      .where('id', '=', orgId)
      .executeTakeFirst();
    const people = await db
      .selectFrom('members')
      .innerJoin('users', 'users.id', 'members.id')
      .select(['members.id', 'members.name', 'email', 'role', 'isAdmin', 'active'])
      .where('orgId', '=', orgId)
      .orderBy('active', 'desc')
      .orderBy('members.name')
      .execute();
    const invites = await openInvitesOf(db, clock(), orgId);
    const address = policy.publicUrl;
    return show(reply, 'people', {company, people, invites, roles, address, ...news});
  }

  /** Makes a change, then shows the page with what it returned or why it was refused. */
  function change(
    reply: FastifyReply,
    orgId: string,
    work: () => Promise<object>,
  ): Promise<FastifyReply> {
    return submit(
      reply,
      async () => showPeople(reply, orgId, {typed: {}, ...(await work())}),
      errors => showPeople(reply, orgId, {errors}),
    );
  }

  server.get('/companies/:orgId/people', inCompany, ({params}, reply) =>
    showPeople(reply, params.orgId),
  );

  server.post('/companies/:orgId/invites', inCompany, ({params: {orgId}, body}, reply) =>
    change(reply, orgId, async () => ({
      done: 'invited',
      link: await createInvite(db, clock(), {orgId, ...inviteForm.parse(body)}),
    })),
  );

  server.post('/companies/:orgId/invites/:id/withdraw', onRow, ({params: {orgId, id}}, reply) =>
    change(reply, orgId, async () => {
      if (!(await deleteInvite(db, orgId, id))) throw new AccountProblem('linkUsed');
      return {done: 'withdrawn'};
    }),
  );

  server.post('/companies/:orgId/people/:id', onRow, ({params: {orgId, id}, body}, reply) =>
    change(reply, orgId, async () => {
      await changeMember(db, orgId, {id, ...memberForm.parse(body)});
      return {done: 'saved'};
    }),
  );

  server.post('/companies/:orgId/people/:id/reset', onRow, ({params: {orgId, id}}, reply) =>
    change(reply, orgId, async () => ({
      done: 'resetMade',
      link: await createResetLink(db, clock(), {orgId, userId: id}),
    })),
  );
};
