import {drivers, field, mustHaveRole, signOffCode} from '@draybook/domain';
import {z} from 'zod';
import type {Routes} from '../http/Routes';
import {sendCode, verifyCode} from './codes';

const params = z.object({id: field.id});

export const deliveryRoutes: Routes = async (server, services) => {
  server.post(
    '/deliveries/:id/code',
    {schema: {summary: "Text a sign-off code to the customer's phone", params}},
    async ({caller, params: {id}}) => {
      mustHaveRole(caller.role, drivers);
      await sendCode(services, caller, id);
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
};
