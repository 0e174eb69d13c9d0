export type CustomerRefusal =
  | {code: 'customerNotApproved' | 'numberTaken' | 'archived'; name: string}
  | {code: 'managerChangesTerms' | 'phoneChanged' | 'notInTheField' | 'visitOpen' | 'visitEnded'};
