import {mustAdminister} from '../accounts/administrators';
import type {Routes} from '../http/Routes';
import {visitorOf} from './browserSession';
import {detailsPages} from './detailsPages';
import {inCompany} from './formFields';
import {peoplePages} from './peoplePages';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes of `administratorPages`. */
    administratorId: string;
  }
}

/** Every page that is only for a company's administrators. */
export const administratorPages: Routes = async (server, services) => {
  server.decorateRequest('administratorId');
  server.addHook('preHandler', async request => {
    const visitor = await visitorOf(services, request);
    await mustAdminister(services.db, inCompany.parse(request.params).orgId, visitor.id);
    request.administratorId = visitor.id;
  });
  for (const pages of [peoplePages, detailsPages]) await server.register(pages, services);
};
