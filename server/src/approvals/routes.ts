import {approvalSchema, field, rejectionSchema} from '@draybook/domain';
import {z} from 'zod';
import type {Routes} from '../http/Routes';
import {applyDecision} from './applyDecision';

const params = z.object({id: field.id});

export const approvalRoutes: Routes = async (server, services) => {
  server.post(
    '/approvals/:id/approve',
    {
      schema: {
        summary: 'Approve a customer, an IOU, a recovery, a van load or a sign-off by photo',
        params,
        body: approvalSchema.nullish(),
      },
    },
    ({caller, params: {id}, body}) => applyDecision(services, caller, id, body ?? {}),
  );

  server.post(
    '/approvals/:id/reject',
    {schema: {summary: 'Reject one, with a reason', params, body: rejectionSchema}},
    ({caller, params: {id}, body}) => applyDecision(services, caller, id, body),
  );
};
