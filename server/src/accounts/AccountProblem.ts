export type AccountProblemCode =
  | 'wrongPassword'
  | 'emailHasAccount'
  | 'shortPassword'
  | 'tooManyAttempts'
  | 'signUpClosed'
  | 'linkUsed'
  | 'alreadyMember'
  | 'lastAdministrator'
  | 'sharedAccount'
  | 'notAdministrator'
  | 'unknownPerson';

/** Something that the person at a hosted page has to be told, in their language. */
export class AccountProblem extends Error {
  constructor(readonly code: AccountProblemCode) {
    super(code);
  }
}
