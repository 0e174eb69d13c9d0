import type {Database} from './database/schema';

export type Clock = () => Date;

export type Policy = {
  /** Signs access tokens and cookies. */
  secret: string;
  /** The address at which phones and browsers reach this server. */
  publicUrl: string;
  /** Whether anyone may create a company, also when the server already has one. */
  isSignUpOpen: boolean;
  /** Whether sign-in may end at this address. */
  allowsRedirect(uri: string): boolean;
  requestsPerMinute: number;
};

/** What an entry point hands to the server. */
export type Services = {db: Database; clock: Clock; policy: Policy};
