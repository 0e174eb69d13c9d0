import type {FastifyRequest} from 'fastify';
import {inCompany} from './formFields';

/** Sign-in is told a company and not an address, so no link can make it end on another site. */
export function signInPageFor({params}: FastifyRequest): string {
  const orgId = inCompany.safeParse(params).data?.orgId;
  return orgId ? `/sign-in?orgId=${orgId}` : '/sign-in';
}

export function pageAfterSignIn({query}: FastifyRequest): string {
  const orgId = inCompany.safeParse(query).data?.orgId;
  return orgId ? `/companies/${orgId}/people` : '/';
}
