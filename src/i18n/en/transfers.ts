export const transfers = {
  transfer: 'Transfer',
  receipt: 'Transfer received',
  stockCount: 'Stock count',
  problems: {
    notOwnVan: 'This isn’t your van.',
    transferReceived: 'This transfer is already received.',
    lossNeedsReason: 'Say why less arrived than was sent.',
    moreThanSent: 'That is more than was sent.',
  },
  problemLines: {
    moreThanSent: '{{product}}: {{qty, number}} counted, {{sent, number}} sent',
  },
};
