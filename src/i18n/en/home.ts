export const home = {
  home: 'Home',
  todayCount: '{{count, number}} today',
  lateCount: '{{count, number}} late',
  nextAtDock: 'Next at the dock',
  sendBack: 'Send back',
  firstSteps: 'First steps · {{done}} of {{all}}',
  steps: {
    warehouses: {
      title: 'Add your warehouse',
      text: 'Where your goods are kept',
    },
    products: {
      title: 'Add a product',
      text: 'Scan its barcode and give it a price',
    },
    suppliers: {
      title: 'Add a supplier',
      text: 'Who you buy from',
    },
    purchaseOrders: {
      title: 'Make your first order',
      text: 'Then scan the goods when they come',
    },
  },
};
