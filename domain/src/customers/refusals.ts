export type CustomerRefusal =
  | {code: 'customerNotApproved'; name: string}
  | {code: 'managerChangesTerms' | 'notInTheField' | 'visitOpen' | 'visitEnded'};
