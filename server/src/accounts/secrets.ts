import {hash, randomBytes} from 'node:crypto';

/** Links, codes and sessions are random secrets. The database keeps only their hash. */
export function newSecret(): string {
  return randomBytes(32).toString('base64url');
}

export function hashOf(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
