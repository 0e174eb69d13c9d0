import {FORMAT, FORMAT_HEADER} from '@draybook/domain';
import axios, {isAxiosError, type AxiosInstance} from 'axios';
import type {SignOut, Tokens} from '../device/Device';
import {Failure, problemOf} from './problems';

/** A call that takes longer counts as unreachable. */
export const TIMEOUT_MS = 15_000;

type Listener = {
  onRefreshed(tokens: Tokens): Promise<void>;
  /** The server has ended this sign-in. */
  onSignedOut(): void;
};

function headersFor(orgId: string): Record<string, string> {
  return {'X-Org-Id': orgId, [FORMAT_HEADER]: String(FORMAT)};
}

async function postOAuth(
  serverUrl: string,
  endpoint: string,
  body: object,
): Promise<Record<string, string>> {
  const {data} = await axios.post(`${serverUrl}/oauth/${endpoint}`, body, {
    timeout: TIMEOUT_MS,
    validateStatus: status => status <= 400,
  });
  return data;
}

export async function revoke({serverUrl, refreshToken}: SignOut): Promise<void> {
  await postOAuth(serverUrl, 'revoke', {token: refreshToken});
}

/** One person's connection to the server. It never carries anyone else's tokens. */
export class ApiClient {
  private refreshing: Promise<void> | null = null;

  constructor(
    private readonly serverUrl: string,
    private tokens: Tokens,
    private readonly listener: Listener,
  ) {}

  forCompany(orgId: string, signal: AbortSignal): AxiosInstance {
    const http = axios.create({
      baseURL: this.serverUrl,
      timeout: TIMEOUT_MS,
      headers: headersFor(orgId),
      signal,
    });
    http.interceptors.request.use(request => {
      request.headers.setAuthorization(this.bearer());
      return request;
    });
    http.interceptors.response.use(undefined, async (error: unknown) => {
      // A new token lists the companies that the person is still in.
      if (problemOf(error).code === 'notAMember') await this.refresh();
      if (!isAxiosError(error) || error.status !== 401 || !error.config) throw error;

      if (error.config.headers.Authorization === this.bearer()) await this.refresh();
      error.config.headers.setAuthorization(this.bearer());
      return axios.request(error.config);
    });
    return http;
  }

  /** For a call that native code makes. Like the others, it is tried again with a new token. */
  async sendBy<Answer extends {status: number}>(
    orgId: string,
    send: (serverUrl: string, headers: Record<string, string>) => Promise<Answer>,
  ): Promise<Answer> {
    const attempt = (): Promise<Answer> =>
      send(this.serverUrl, {...headersFor(orgId), Authorization: this.bearer()});
    const answer = await attempt();
    return answer.status === 401 ? this.refresh().then(attempt) : answer;
  }

  /** Calls that need a new token at the same moment share one request. */
  refresh(): Promise<void> {
    this.refreshing ??= this.tradeRefreshToken().finally(() => (this.refreshing = null));
    return this.refreshing;
  }

  get refreshToken(): string {
    return this.tokens.refreshToken;
  }

  private bearer(): string {
    return `Bearer ${this.tokens.accessToken}`;
  }

  private async tradeRefreshToken(): Promise<void> {
    const grant = {grant_type: 'refresh_token', refresh_token: this.tokens.refreshToken};
    const answer = await postOAuth(this.serverUrl, 'token', grant);
    if (answer.error === 'invalid_grant') this.listener.onSignedOut();
    if (!answer.access_token || !answer.refresh_token) throw new Failure({code: 'unreachable'});
    this.tokens = {accessToken: answer.access_token, refreshToken: answer.refresh_token};
    await this.listener.onRefreshed(this.tokens);
  }
}
