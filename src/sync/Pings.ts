import type {PingSubmission, Position} from '@draybook/domain';
import type {AxiosInstance} from 'axios';
import {v4 as newId} from 'uuid';
import {isTemporary, problemOf} from '../services/problems';
import type {Shelf} from '../storage/Disk';
import {submit} from './push';

/**
 * The outbox's second queue. Pings aren't the user's work, so they show in no count or list and
 * hold nothing up.
 */
export class Pings {
  private waiting = new Map<string, PingSubmission>();
  private isSending = false;

  constructor(
    private readonly shelf: Shelf,
    private readonly http: AxiosInstance,
  ) {}

  async load(): Promise<void> {
    this.waiting = await this.shelf.readFolder<PingSubmission>('ping').catch(() => new Map());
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
    await this.shelf.write({[`ping/${id}`]: ping}).catch(() => {});
  }

  /** Drops a ping that is refused, and stops at the first temporary failure. */
  async sendWaiting(): Promise<void> {
    if (this.isSending) return;
    this.isSending = true;
    try {
      for (const [id, ping] of this.waiting) {
        await submit(this.http, ping).catch((error: unknown) => {
          if (isTemporary(problemOf(error))) throw error;
        });
        this.waiting.delete(id);
        await this.shelf.write({[`ping/${id}`]: null});
      }
    } finally {
      this.isSending = false;
    }
  }
}
