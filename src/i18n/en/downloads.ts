export const downloads = {
  periods: {
    everything: 'Everything',
    thisMonth: 'This month',
    lastMonth: 'Last month',
    dates: 'Other dates',
  },
  statement: 'Statement',
  statementDetail: 'A PDF to send or print',
  statementText: 'Every delivery, payment and return, with the balance and its ages.',
  statementOffline: 'The PDF needs a connection. Today’s balance and what is unpaid go as text.',
  shareStatement: 'Share statement',
  companyData: 'Company data',
  export: 'Export data',
  exportDetail: 'For your accountant, or to keep',
  exportText:
    'A ZIP of CSV files that open in any spreadsheet. Products, customers and stock are as they are today.',
  shareExport: 'Download and share',
  brokeOff:
    'The download didn’t finish. Check the signal and the phone’s free space, and try again.',
};
