export const corrections = {
  voidedBy: 'Voided by {{name}}',
  enterAgain: 'Enter it again',
  seeReplacement: 'See what replaced it',
  paymentVoid: {
    title: 'Void this payment',
    text: 'The invoices that it covered are due again. This can’t be undone.',
    confirm: 'Void the payment',
    done: 'Voided payment',
  },
  supplierInvoiceVoid: {
    title: 'Void this invoice',
    text: 'Its number, receipts and returns are free to be entered again.',
    confirm: 'Void the invoice',
    done: 'Voided invoice',
  },
  refundVoid: {
    title: 'Void this refund',
    text: 'The money is on the store’s account again. This can’t be undone.',
    confirm: 'Void the refund',
    done: 'Voided refund',
  },
  salesReturnVoid: {
    title: 'Void this return',
    text: 'Its goods leave stock, and the store loses the credit. This can’t be undone.',
    confirm: 'Void the return',
    done: 'Voided return',
  },
  recoveryVoid: {
    title: 'Void this recovery',
    text: 'These counts come off the store’s account again. This can’t be undone.',
    confirm: 'Void the recovery',
    done: 'Voided recovery',
  },
  cashHandInVoid: {
    title: 'Void this entry',
    text: 'The person answers for this cash again. This can’t be undone.',
    confirm: 'Void the entry',
    done: 'Voided cash entry',
  },

  refund: 'Refund',
  giveRefund: 'Give a refund',
  confirmRefund: 'Confirm refund',
  givenBy: 'Given by',
  refundText:
    'You can give back what the store has paid ahead and no order needs. Managers are told.',

  adjustment: 'Adjustment',
  adjust: 'Adjust the account',
  adjustPackaging: 'Adjust packaging',
  postAdjustment: 'Post adjustment',
  adjustmentText:
    'An adjustment is not a sale. What the store owes more is paid and ages like an invoice.',
  undoAdjustment: 'A wrong adjustment is put right by another.',
  countsFrom: 'Counts from',
  postedBy: 'Posted by',
  owes: {label: 'Money', more: 'Owes more', less: 'Owes less'},
  holds: {label: 'Packaging', more: 'Holds more', less: 'Holds fewer'},
  problems: {
    alreadyVoided: 'This is already void.',
    notVoided: 'Void the original first, then enter it again.',
    alreadyReplaced: 'Someone has already entered this again.',
    notConfirmed: 'Only a confirmed recovery can be voided.',
    dayInFuture: 'Pick today or an earlier day.',
    refundTooLarge: 'The store can get back {{refundableCents}} at most.',
  },
};
