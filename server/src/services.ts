import type {CountryCode} from 'libphonenumber-js';
import type {DatabasePool} from './database/DatabasePool';

export type Clock = () => Date;

/** `to` is the number as it was typed, in the company's `country`. */
export type Text = {to: string; country: CountryCode | null; body: string};

/** Sends a text message. It rejects when the message didn't go out. */
export type SendText = (text: Text) => Promise<void>;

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
  /** What a company may send to one number, and in all. */
  textsPerHour: {number: number; company: number};
};

/** What an entry point hands to the server. */
export type Services = {db: DatabasePool; clock: Clock; sendText: SendText | null; policy: Policy};
