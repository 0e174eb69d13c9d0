import {field, roles} from '@draybook/domain';
import type {FastifyReply} from 'fastify';
import {z} from 'zod';
import {companyOf} from '../accounts/companies';
import {moneyWriter} from '../accounts/currencies';
import {createInvite, withdrawInvite} from '../accounts/invites';
import {changeMember, membersOf} from '../accounts/members';
import {createResetLink, withdrawReset} from '../accounts/passwordResets';
import {openInvitesOf, openResetsOf, peopleOf} from '../accounts/people';
import type {Routes} from '../http/Routes';
import {linkSecretFor} from './browserSession';
import {inCompany} from './formFields';
import {wordsFor} from './language';
import {show, submit} from './show';

const onCompany = {schema: {params: inCompany}};
const onRow = {schema: {params: inCompany.extend({id: field.id})}};

const outcome = z.enum(['saved', 'withdrawn', 'detailsSaved']);
const checkbox = z.stringbool().default(false);
const inviteForm = z.object({name: field.name, role: z.enum(roles, 'required')});
const memberForm = z.object({role: z.enum(roles, 'required'), isAdmin: checkbox, active: checkbox});

const names = new Intl.Collator('en', {sensitivity: 'base'});

/** Where a company's administrator adds people and sets their roles. */
export const peoplePages: Routes = async (server, services) => {
  const {db, clock, policy} = services;

  async function showPeople(
    reply: FastifyReply,
    orgId: string,
    news: object,
  ): Promise<FastifyReply> {
    const [company, people, invites, resets] = await Promise.all([
      companyOf(db, orgId),
      peopleOf(db, orgId),
      openInvitesOf(db, clock(), orgId),
      openResetsOf(db, clock(), orgId),
    ]);
    const {language} = wordsFor(reply.request);
    const {timeZone} = company;
    const times = new Intl.DateTimeFormat(language, {
      dateStyle: 'medium',
      timeStyle: 'short',
      timeZone,
    });
    const address = policy.publicUrl;
    return show(reply, 'people', {
      company,
      people,
      invites,
      resets,
      roles,
      times,
      money: moneyWriter(company, language),
      address,
      ...news,
    });
  }

  /** Ends in a redirect, so that a reload doesn't make the change again. */
  function change(
    reply: FastifyReply,
    orgId: string,
    done: z.infer<typeof outcome>,
    work: () => Promise<void>,
  ): Promise<FastifyReply> {
    return submit(
      reply,
      () => work().then(() => reply.redirect(`/companies/${orgId}/people?done=${done}`, 303)),
      errors => showPeople(reply, orgId, {errors}),
    );
  }

  /** Shows the new link, and the same one again on a reload. */
  function makeLink(
    reply: FastifyReply,
    orgId: string,
    work: (createdBy: string, secret: string) => Promise<object>,
  ): Promise<FastifyReply> {
    const {request} = reply;
    return submit(
      reply,
      async () => {
        const news = await work(request.administratorId, linkSecretFor(services, request));
        return showPeople(reply, orgId, {typed: {}, ...news});
      },
      errors => showPeople(reply, orgId, {errors}),
    );
  }

  server.get(
    '/companies/:orgId/people',
    {schema: {params: inCompany, querystring: z.looseObject({done: outcome.optional()})}},
    ({params, query}, reply) => showPeople(reply, params.orgId, {done: query.done}),
  );

  server.post('/companies/:orgId/invites', onCompany, ({params: {orgId}, body}, reply) =>
    makeLink(reply, orgId, async (createdBy, secret) => {
      const invite = {...inviteForm.parse(body), orgId, createdBy};
      const leaver = (await membersOf(db, orgId)).find(
        ({name, active}) => !active && names.compare(name, invite.name) === 0,
      );
      return {done: 'invited', leaver, link: await createInvite(db, clock(), invite, secret)};
    }),
  );

  server.post('/companies/:orgId/people/:id/reset', onRow, ({params: {orgId, id}}, reply) =>
    makeLink(reply, orgId, async (createdBy, secret) => ({
      done: 'resetMade',
      link: await createResetLink(db, clock(), {orgId, userId: id, createdBy}, secret),
    })),
  );

  server.post('/companies/:orgId/people/:id', onRow, ({params: {orgId, id}, body}, reply) =>
    change(reply, orgId, 'saved', () =>
      changeMember(db, orgId, {id, ...memberForm.parse(body)}, clock()),
    ),
  );

  server.post('/companies/:orgId/invites/:id/withdraw', onRow, ({params: {orgId, id}}, reply) =>
    change(reply, orgId, 'withdrawn', () => withdrawInvite(db, orgId, id)),
  );

  server.post('/companies/:orgId/resets/:id/withdraw', onRow, ({params: {orgId, id}}, reply) =>
    change(reply, orgId, 'withdrawn', () => withdrawReset(db, orgId, id)),
  );
};
