import {MOST_PRICE_LISTS, nameKey, type PriceList} from '@draybook/domain';
import {randomUUID} from 'node:crypto';
import {NamedRows} from './NamedRows';

/** The price lists that a file names. */
export class PriceLists extends NamedRows<PriceList> {
  private readonly room: number;

  constructor(known: Record<string, PriceList>) {
    super(known, nameKey);
    this.room = MOST_PRICE_LISTS - Object.values(known).filter(list => !list.archived).length;
  }

  /** Undefined when it is new, and the company has no room for it. */
  findOrAdd(name: string): PriceList | undefined {
    const known = this.find(name);
    if (known || this.added.length >= this.room) return known;
    return this.add({id: randomUUID(), name, archived: false});
  }
}
