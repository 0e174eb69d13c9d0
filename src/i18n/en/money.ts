export const money = {
  payment: 'Payment',
  voiding: 'Voided payment',
  iou: 'IOU',
  settling: 'Settled IOU',
  problems: {
    paymentVoided: 'This payment is already void.',
    iouNotOpen: 'This IOU is no longer open.',
    dueDatePassed: 'The due date has passed. Pick a later one.',
  },
};
