export const deliveries = {
  dispatch: 'Dispatch',
  failedDelivery: 'Failed delivery',
  photoSignOff: 'Sign-off by photo',
  problems: {
    photoAwaitsDecision: 'A sign-off by photo is waiting for a manager.',
    vanSaleStays: 'A van sale stays with its driver.',
    otherDriver: 'Another driver has this delivery now.',
    noCodeSent: 'Send a code first.',
  },
};
