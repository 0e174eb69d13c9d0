export type DeliveryRefusal = {
  code:
    | 'photoAwaitsDecision'
    | 'vanSaleStays'
    | 'alreadyDispatched'
    | 'otherDriver'
    | 'noCodeSent'
    | 'beyondOrder'
    | 'deliveryDayPast'
    | 'nothingLeft'
    | 'photoChanged';
};
