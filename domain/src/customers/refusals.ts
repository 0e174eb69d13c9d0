export type CustomerRefusal =
  | {code: 'customerNotApproved'; name: string}
  | {code: 'managerChangesTerms' | 'phoneChanged' | 'notInTheField' | 'visitOpen' | 'visitEnded'};
