import type {Entity} from '@draybook/domain';
import {catalogueItems} from '../catalogue/outboxItems';
import {customerItems} from '../customers/outboxItems';
import {deliveryItems} from '../deliveries/outboxItems';
import {purchasingItems} from '../purchasing/outboxItems';
import {moneyItems} from '../sales/money/outboxItems';
import {orderItems} from '../sales/orders/outboxItems';
import {returnItems} from '../sales/returns/outboxItems';
import {stockItems} from '../stock/outboxItems';
import {vanItems} from '../vans/outboxItems';
import type {ItemWordings} from './ItemWording';

export const itemWordings: ItemWordings<Entity> = {
  ...catalogueItems,
  ...purchasingItems,
  ...stockItems,
  ...customerItems,
  ...orderItems,
  ...moneyItems,
  ...returnItems,
  ...deliveryItems,
  ...vanItems,
};
