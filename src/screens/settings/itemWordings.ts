import type {Entity} from '@draybook/domain';
import {catalogueItems} from '../catalogue/outboxItems';
import {purchasingItems} from '../purchasing/outboxItems';
import {stockItems} from '../stock/outboxItems';
import type {ItemWordings} from './ItemWording';

export const itemWordings: ItemWordings<Entity> = {
  ...catalogueItems,
  ...purchasingItems,
  ...stockItems,
};
