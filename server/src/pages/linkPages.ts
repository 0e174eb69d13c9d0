import {z} from 'zod';
import {AccountProblem} from '../accounts/AccountProblem';
import {acceptInvite, findInvite} from '../accounts/invites';
import {findReset, resetPassword} from '../accounts/passwordResets';
import {addressOf} from '../http/rateLimit';
import type {Routes} from '../http/Routes';
import {credentials, password} from './formFields';
import {show, submit} from './show';

const withSecret = {schema: {params: z.object({secret: z.string()})}};

/** The pages behind one-time links: joining a company, and choosing a new password. */
export const linkPages: Routes = async (server, {db, clock, policy}) => {
  server.get('/invites/:secret', withSecret, async ({params}, reply) => {
    const invite = await findInvite(db, clock(), params.secret);
    if (invite.usedBy) throw new AccountProblem('linkUsed');
    return show(reply, 'invite', {invite});
  });

  server.post('/invites/:secret', withSecret, async (request, reply) => {
    const {secret} = request.params;
    const invite = await findInvite(db, clock(), secret);
    return submit(
      reply,
      async () => {
        const attempt = {...credentials.parse(request.body), address: addressOf(request)};
        await acceptInvite(db, clock(), secret, attempt);
        return show(reply, 'ready', {done: 'joined', address: policy.publicUrl});
      },
      errors => show(reply, 'invite', {invite, errors}),
    );
  });

  server.get('/resets/:secret', withSecret, async ({params}, reply) => {
    const {email, status} = await findReset(db, clock(), params.secret);
    if (status === 'used') throw new AccountProblem('linkUsed');
    return show(reply, 'reset', {email});
  });

  server.post('/resets/:secret', withSecret, async (request, reply) => {
    const {secret} = request.params;
    const {email} = await findReset(db, clock(), secret);
    return submit(
      reply,
      async () => {
        const chosen = z.object({password}).parse(request.body);
        await resetPassword(db, clock(), secret, {...chosen, email, address: addressOf(request)});
        return show(reply, 'ready', {done: 'passwordChanged', address: policy.publicUrl});
      },
      errors => show(reply, 'reset', {email, errors}),
    );
  });
};
