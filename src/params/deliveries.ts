export type DeliveryList = 'Deliveries';

export type DeliveryParams = {Delivery: {id: string}; SignOff: {id: string}};

export type DispatchList = 'Dispatch';

export type PickListParams = {id: string; orderIds: string[]};

export type DispatchParams = {Picking: {orderId: string}; PickList: PickListParams};
