import {drivers, field, managers, mustHaveRole, notTakenLines, signOffCode} from '@draybook/domain';
import {z} from 'zod';
import type {Routes} from '../http/Routes';
import {languages} from '../languages';
import {sendCode, verifyCode} from './codes';
import {lastSeenOn} from './pings';

const params = z.object({id: field.id});

export const deliveryRoutes: Routes = async (server, services) => {
  server.post(
    '/deliveries/:id/code',
    {
      schema: {
        summary: "Text a sign-off code to the customer's phone",
        params,
        querystring: z.object({language: z.enum(languages).default('en')}),
        body: z.object({notTaken: notTakenLines.optional()}).nullish(),
      },
    },
    async ({caller, params: {id}, query: {language}, body, log}) => {
      mustHaveRole(caller.role, drivers);
      await sendCode(
        services,
        caller,
        {deliveryId: id, language, notTaken: body?.notTaken ?? []},
        log,
      );
      return {id};
    },
  );

  server.post(
    '/deliveries/:id/verify',
    {
      schema: {
        summary: 'Try a sign-off code. The result is ok, wrong, locked or expired',
        params,
        body: z.object({code: z.string().length(signOffCode.digits).regex(/^\d+$/)}),
      },
    },
    async ({caller, params: {id}, body}) => {
      mustHaveRole(caller.role, drivers);
      return verifyCode(services, caller, id, body.code);
    },
  );

  server.get(
    '/deliveries/:id/last-seen',
    {schema: {summary: 'When the driver was last seen, and how far from the store', params}},
    async ({caller, params: {id}}) => {
      mustHaveRole(caller.role, managers);
      return lastSeenOn(services, caller.orgId, id);
    },
  );

  server.get('/clock', {schema: {summary: 'The time by which codes expire'}}, async () => ({
    now: services.clock().toISOString(),
  }));
};
