import type {Entity} from '@draybook/domain';
import {cashItems} from './cashItems';
import {catalogueItems} from './catalogueItems';
import {customerItems} from './customerItems';
import {deliveryItems} from './deliveryItems';
import {emptiesItems} from './emptiesItems';
import type {ItemWordings} from './ItemWording';
import {moneyItems} from './moneyItems';
import {noticeItems} from './noticeItems';
import {orderItems} from './orderItems';
import {purchasingItems} from './purchasingItems';
import {returnItems} from './returnItems';
import {stockItems} from './stockItems';
import {vanItems} from './vanItems';

export const itemWordings: ItemWordings<Entity> = {
  ...catalogueItems,
  ...purchasingItems,
  ...stockItems,
  ...customerItems,
  ...orderItems,
  ...moneyItems,
  ...cashItems,
  ...returnItems,
  ...deliveryItems,
  ...vanItems,
  ...emptiesItems,
  ...noticeItems,
};
