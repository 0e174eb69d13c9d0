export type DeliveryRefusal = {
  code: 'photoAwaitsDecision' | 'vanSaleStays' | 'otherDriver' | 'noCodeSent';
};
