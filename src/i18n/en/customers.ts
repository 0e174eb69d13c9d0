export const customers = {
  customer: 'Customer',
  noneApproved: 'No customer is approved yet. Add one under Customers, and a manager approves it.',
  route: 'Route',
  checkIn: 'Check-in',
  checkOut: 'Check-out',
  problems: {
    customerNotApproved: '{{name}} isn’t approved yet.',
    managerChangesTerms:
      'Only a manager changes the phone or the credit limit of an approved customer.',
    notInTheField: 'Choose an active rep, driver or manager.',
    visitOpen: 'Check out of your open visit first.',
    visitEnded: 'This visit has already ended.',
  },
};
