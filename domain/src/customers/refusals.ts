export type CustomerRefusal =
  | {code: 'customerNotApproved' | 'numberTaken' | 'archived' | 'othersRoute'; name: string}
  | {code: 'managerChangesTerms' | 'phoneChanged' | 'notInTheField' | 'visitOpen' | 'visitEnded'};
