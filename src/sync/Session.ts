import type {Profile} from '@draybook/domain';
import type {Device, Tokens} from '../device/Device';
import {ApiClient} from '../services/ApiClient';
import {profileOf} from './profileOf';
import {SignOuts} from './SignOuts';

export type SessionState =
  | {status: 'opening' | 'unreadable'}
  | {status: 'signedOut'; serverUrl: string | null; hasExpired: boolean}
  | {
      status: 'signedIn';
      serverUrl: string;
      api: ApiClient;
      profile: Profile;
      chosenOrgId: string | null;
    };

/** Who is signed in, to which server, and in which company. It never touches their work. */
export class Session {
  readonly signOuts: SignOuts;
  private state: SessionState = {status: 'opening'};
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly device: Device,
    /** The server's address, when the entry point sets it and the user isn't asked. */
    readonly givenServerUrl: string | undefined,
  ) {
    this.signOuts = new SignOuts(device);
  }

  getState = (): SessionState => this.state;

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Needs no server: the stored token is the cached profile, expired or not. */
  async open(): Promise<void> {
    const {storage, tokenStore} = this.device;
    try {
      const serverUrl = this.givenServerUrl ?? (await storage.getItem('serverUrl'));
      const tokens = await tokenStore.read();
      if (serverUrl && tokens) this.enter(serverUrl, tokens, await storage.getItem('orgId'));
      else this.set({status: 'signedOut', serverUrl, hasExpired: false});
    } catch {
      this.set({status: 'unreadable'});
    }
  }

  async signIn(serverUrl: string, language: string): Promise<void> {
    const tokens = await this.device.signIn(serverUrl, language);
    if (!tokens) return;
    await this.device.storage.setMany({serverUrl, orgId: ''});
    await this.device.tokenStore.save(tokens);
    this.enter(serverUrl, tokens, null);
  }

  async choose(orgId: string): Promise<void> {
    if (this.state.status === 'signedIn') this.set({...this.state, chosenOrgId: orgId});
    await this.device.storage.setItem('orgId', orgId);
  }

  async signOut({hasExpired} = {hasExpired: false}): Promise<void> {
    if (this.state.status !== 'signedIn') return;
    const {serverUrl, api} = this.state;
    this.set({status: 'signedOut', serverUrl, hasExpired});
    await Promise.all([
      this.signOuts.add({serverUrl, refreshToken: api.refreshToken}),
      this.device.tokenStore.clear(),
    ]);
  }

  private enter(serverUrl: string, tokens: Tokens, storedOrgId: string | null): void {
    const isCurrent = (): boolean => this.state.status === 'signedIn' && this.state.api === api;
    const api: ApiClient = new ApiClient(serverUrl, tokens, {
      onRefreshed: async (fresh): Promise<void> => {
        if (this.state.status !== 'signedIn' || !isCurrent()) return;
        this.set({...this.state, profile: profileOf(fresh.accessToken)});
        await this.device.tokenStore.save(fresh);
      },
      onSignedOut: (): void => {
        if (isCurrent()) void this.signOut({hasExpired: true});
      },
    });
    const profile = profileOf(tokens.accessToken);
    const [first, second] = profile.orgs;
    const chosenOrgId = first && !second ? first.id : storedOrgId;
    this.set({status: 'signedIn', serverUrl, api, profile, chosenOrgId});
  }

  private set(state: SessionState): void {
    this.state = state;
    for (const listener of this.listeners) listener();
  }
}
