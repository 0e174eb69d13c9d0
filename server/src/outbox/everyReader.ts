import type {Entity} from '@draybook/domain';
import {catalogueReaders} from '../catalogue/readers';
import {purchasingReaders} from '../purchasing/readers';
import {stockReaders} from '../stock/readers';
import type {Readers} from './Readers';

export const everyReader: Readers<Entity> = {
  ...catalogueReaders,
  ...purchasingReaders,
  ...stockReaders,
};
