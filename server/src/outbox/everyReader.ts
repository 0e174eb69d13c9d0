import type {Entity} from '@draybook/domain';
import {cashReaders} from '../cash/readers';
import {catalogueReaders} from '../catalogue/readers';
import {customerReaders} from '../customers/readers';
import {deliveryReaders} from '../deliveries/readers';
import {emptiesReaders} from '../empties/readers';
import {noticeReaders} from '../notices/readers';
import {purchasingReaders} from '../purchasing/readers';
import {salesReaders} from '../sales/readers';
import {stockReaders} from '../stock/readers';
import {vanReaders} from '../vans/readers';
import type {Readers} from './Readers';

export const everyReader: Readers<Entity> = {
  ...catalogueReaders,
  ...purchasingReaders,
  ...stockReaders,
  ...customerReaders,
  ...salesReaders,
  ...cashReaders,
  ...deliveryReaders,
  ...vanReaders,
  ...emptiesReaders,
  ...noticeReaders,
};
