import {managers} from '@draybook/domain';
import type {FastifyRequest} from 'fastify';
import {z} from 'zod';
import {AccountProblem} from '../accounts/AccountProblem';
import type {Caller} from '../accounts/caller';
import {membershipsOf} from '../accounts/members';
import {sendExport} from '../export/sendExport';
import {openPeriod} from '../http/download';
import type {Routes} from '../http/Routes';
import {visitorOf} from './browserSession';
import {inCompany} from './formFields';
import {show, submit} from './show';

const dayOrNone = z
  .string()
  .transform(text => text || undefined)
  .optional();
const periodForm = z.object({from: dayOrNone, to: dayOrNone}).pipe(openPeriod);

/** Where a manager downloads the company's data. */
export const exportPages: Routes = async (server, services) => {
  async function managerOf(request: FastifyRequest, orgId: string): Promise<Caller> {
    const visitor = await visitorOf(services, request);
    const company = (await membershipsOf(services.db, visitor.id)).find(({id}) => id === orgId);
    if (!company || !managers.includes(company.role)) throw new AccountProblem('notManager');
    return {...company, orgId, userId: visitor.id};
  }

  server.get('/companies/:orgId/export', {schema: {params: inCompany}}, async (request, reply) => {
    await managerOf(request, request.params.orgId);
    return show(reply, 'export');
  });

  server.post('/companies/:orgId/export', {schema: {params: inCompany}}, async (request, reply) => {
    const manager = await managerOf(request, request.params.orgId);
    return submit(
      reply,
      async () => sendExport(services, manager, periodForm.parse(request.body), reply),
      errors => show(reply, 'export', {errors}),
    );
  });
};
