export type AccountProblemCode =
  | 'wrongPassword'
  | 'emailHasAccount'
  | 'shortPassword'
  | 'tooManyAttempts'
  | 'tooManyRequests'
  | 'signUpClosed'
  | 'companyExists'
  | 'linkUsed'
  | 'linkDead'
  | 'linkEnded'
  | 'alreadyMember'
  | 'deactivatedMember'
  | 'lastAdministrator'
  | 'sharedAccount'
  | 'notAdministrator'
  | 'notManager'
  | 'unknownPerson';

/** Something that the person at a hosted page has to be told, in their language. */
export class AccountProblem extends Error {
  constructor(readonly code: AccountProblemCode) {
    super(code);
  }
}

/**
 * For work that can be done only once. A form that is sent again, by a double tap or a reload, is
 * refused because of its first sending, so it gets what `earlier` finds of that instead.
 */
export async function unlessRepeated<Result>(
  work: () => Promise<Result>,
  earlier: () => Promise<Result | undefined>,
): Promise<Result> {
  try {
    return await work();
  } catch (error) {
    const result = error instanceof AccountProblem && (await earlier());
    if (!result) throw error;
    return result;
  }
}
