export type DeliveryRefusal = {
  code:
    | 'photoAwaitsDecision'
    | 'vanSaleStays'
    | 'alreadyDispatched'
    | 'otherDriver'
    | 'noCodeSent'
    | 'beyondOrder'
    | 'nothingLeft'
    | 'photoChanged';
};
