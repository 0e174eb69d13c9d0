import type {PingSubmission, Position} from '@draybook/domain';
import type {AxiosInstance} from 'axios';
import {v4 as newId} from 'uuid';
import {isTemporary, problemOf} from '../services/problems';
import type {Disk} from '../storage/Disk';
import {folders} from '../storage/folders';
import {readEach} from '../storage/readChecked';
import {submit} from './push';

/**
 * The outbox's second queue. Pings aren't the user's work, so they show in no count or list and
 * hold nothing up.
 */
export class Pings {
  private readonly waiting = new Map<string, PingSubmission>();
  private isSending = false;

  constructor(
    private readonly disk: Disk,
    private readonly http: AxiosInstance,
  ) {}

  /** A damaged ping is dropped. */
  async load(): Promise<void> {
    const drop = (key: string): void => void this.disk.write({[key]: []}).catch(() => {});
    const stored = await readEach(
      this.disk,
      folders.pings,
      ([ping]) => ping as PingSubmission,
      drop,
    );
    for (const ping of stored) this.waiting.set(ping.id, ping);
  }

  /** A ping that can't be saved is still sent, unless the app ends first. */
  async add(position: Position): Promise<void> {
    const id = newId();
    const ping: PingSubmission = {
      id,
      entity: 'locationPing',
      payload: {id, ...position},
      createdAt: new Date().toISOString(),
    };
    this.waiting.set(id, ping);
    await this.disk.write({[folders.pings + id]: [ping]}).catch(() => {});
  }

  /** Drops a ping that is refused, and stops at the first temporary failure. */
  async sendWaiting(): Promise<void> {
    if (this.isSending) return;
    this.isSending = true;
    try {
      for (const [id, ping] of this.waiting) {
        await submit(this.http, {...ping, sentAt: new Date().toISOString()}).catch(
          (error: unknown) => {
            if (isTemporary(problemOf(error))) throw error;
          },
        );
        this.waiting.delete(id);
        await this.disk.write({[folders.pings + id]: []});
      }
    } finally {
      this.isSending = false;
    }
  }
}
