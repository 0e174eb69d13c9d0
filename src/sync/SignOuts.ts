import type {Device, SignOut} from '../device/Device';
import {revoke} from '../services/ApiClient';
import {SyncLoop} from './SyncLoop';

/**
 * Keeps each sign-out until its server has heard of it. Only the server can close the hosted pages
 * that the person opened in the phone's browser.
 */
export class SignOuts {
  private waiting: SignOut[] | undefined;
  private readonly loop = new SyncLoop(
    () => this.sendAll(),
    () => {},
  );

  constructor(private readonly device: Device) {}

  /** Sends them whenever there is signal, whoever is signed in. Returns the way to stop that. */
  start(): () => void {
    return this.loop.start(this.device.network);
  }

  async add(signOut: SignOut): Promise<void> {
    await this.change(waiting => [...waiting, signOut]).finally(() => void this.loop.now());
  }

  private async sendAll(): Promise<void> {
    const sendings = (await this.read()).map(async signOut => {
      await revoke(signOut);
      await this.change(waiting => waiting.filter(each => each !== signOut));
    });
    await Promise.all(sendings);
  }

  private async read(): Promise<SignOut[]> {
    const stored = this.waiting ?? (await this.device.tokenStore.readSignOuts());
    return (this.waiting ??= stored);
  }

  private async change(changed: (waiting: SignOut[]) => SignOut[]): Promise<void> {
    this.waiting = changed(this.waiting ?? (await this.read()));
    await this.device.tokenStore.saveSignOuts(this.waiting);
  }
}
