import {addDays, DAY_MS, dayOf, type Role} from '@draybook/domain';
import type {Services} from '../../server/src/services';
import type {Client} from '../client';

/** What each area's part of the demo works with. */
export class Demo {
  private readonly ids = new Map<string, string>();

  constructor(
    readonly services: Services,
    readonly staff: Record<Role, Client>,
    readonly timeZone: string,
  ) {}

  remember(name: string, id: string): void {
    this.ids.set(name, id);
  }

  /** The id of a record that an earlier part made. */
  idOf(name: string): string {
    const id = this.ids.get(name);
    if (!id) throw new Error(`The demo has nothing called ${name}`);
    return id;
  }

  /** A day counted from today. */
  day(fromToday: number): string {
    return addDays(dayOf(new Date(), this.timeZone), fromToday);
  }

  /** Dates a command in the past, as if its phone had been offline since. */
  daysAgo(days: number): {createdAt: string} {
    return {createdAt: new Date(Date.now() - days * DAY_MS).toISOString()};
  }
}
