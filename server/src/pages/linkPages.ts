import {z} from 'zod';
import {acceptInvite, findInvite} from '../accounts/invites';
import {findReset, resetPassword} from '../accounts/passwordResets';
import {accountFor} from '../accounts/users';
import type {Routes} from '../http/Routes';
import {credentials, password} from './formFields';
import {show, submit} from './show';

const withSecret = {schema: {params: z.object({secret: z.string()})}};

/** The pages behind one-time links: joining a company, and choosing a new password. */
export const linkPages: Routes = async (server, {db, clock, policy}) => {
  server.get('/invites/:secret', withSecret, async ({params}, reply) =>
    show(reply, 'invite', {invite: await findInvite(db, clock(), params.secret)}),
  );

  server.post('/invites/:secret', withSecret, async ({params, body}, reply) => {
    const invite = await findInvite(db, clock(), params.secret);
    return submit(
      reply,
      async () => {
        const user = await accountFor(db, clock(), {...credentials.parse(body), name: invite.name});
        await acceptInvite(db, invite, user);
        return show(reply, 'ready', {done: 'joined', address: policy.publicUrl});
      },
      errors => show(reply, 'invite', {invite, errors}),
    );
  });

  server.get('/resets/:secret', withSecret, async ({params}, reply) =>
    show(reply, 'reset', await findReset(db, clock(), params.secret)),
  );

  server.post('/resets/:secret', withSecret, async ({params, body}, reply) => {
    const {email} = await findReset(db, clock(), params.secret);
    return submit(
      reply,
      async () => {
        await resetPassword(db, clock(), params.secret, z.object({password}).parse(body).password);
        return show(reply, 'ready', {done: 'passwordChanged', address: policy.publicUrl});
      },
      errors => show(reply, 'reset', {email, errors}),
    );
  });
};
