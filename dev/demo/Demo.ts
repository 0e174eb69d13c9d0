import {addDays, dayOf, type Role} from '@draybook/domain';
import {clientsOf, type Client, type Login} from '../client';
import type {DevServer} from '../devServer';

/** The time that the seeding server and its clients go by. */
export type DemoClock = {now: Date};

/** What each area's part of the demo works with. */
export class Demo {
  readonly staff: Record<Role, Client>;
  private readonly ids = new Map<string, string>();

  constructor(
    readonly server: DevServer,
    private readonly clock: DemoClock,
    logins: Record<Role, Login>,
    private readonly timeZone: string,
  ) {
    this.staff = clientsOf(server.url, logins, () => clock.now);
  }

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

  /** Whatever is sent next happens at this hour of an earlier day. */
  goBack(days: number, hour: number): void {
    const then = new Date();
    then.setDate(then.getDate() - days);
    then.setHours(hour, (days * 7) % 30);
    this.clock.now = then;
  }

  /** Up to three hours ago, but not before midnight. */
  goToEarlierToday(): void {
    this.clock.now = new Date(
      Math.max(new Date().setHours(0, 0, 0, 0), Date.now() - 3 * 3_600_000),
    );
  }

  wait(minutes: number): void {
    this.clock.now = new Date(Math.min(Date.now(), this.clock.now.getTime() + minutes * 60_000));
  }

  approve(id: string, approval: object = {}): Promise<unknown> {
    return this.staff.manager.call('POST', `/approvals/${id}/approve`, approval);
  }
}
