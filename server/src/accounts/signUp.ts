import type {Services} from '../services';
import {unlessRepeated} from './AccountProblem';
import {companyNamed, createCompany, mustAllowSignUp, type NewCompany} from './companies';
import {accountFor, holderOf, noteUsualAddress, type Attempt} from './passwords';

/** Creates a company, and its founder's account if they have none. */
export function signUp(
  {db, clock, policy}: Services,
  company: NewCompany,
  attempt: Attempt,
  founderName: string,
): Promise<{orgId: string; userId: string}> {
  return unlessRepeated(
    async () => {
      await mustAllowSignUp(db, policy);
      const founder = await accountFor(db, clock(), attempt, founderName);
      const orgId = await createCompany(db, policy, company, founder);
      await noteUsualAddress(db, clock(), attempt);
      return {orgId, userId: founder.id};
    },
    async () => {
      const earlier = await companyNamed(db, company.name, attempt.email);
      return earlier && (await holderOf(db, clock(), attempt)) && earlier;
    },
  );
}
