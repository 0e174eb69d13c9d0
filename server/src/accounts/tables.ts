import type {Role} from '@draybook/domain';
import type {Generated} from 'kysely';

type OneTimeLink = {
  secretHash: string;
  createdBy: string | null;
  status: Generated<'open' | 'used' | 'withdrawn'>;
  expiresAt: string;
};

/** The tables that decide who gets in. */
export type AccessTables = {
  invites: OneTimeLink & {
    orgId: string;
    id: string;
    name: string;
    role: Role;
    usedBy: string | null;
  };
  passwordResets: OneTimeLink & {id: Generated<string>; userId: string; orgId: string | null};
  tallies: {key: string; count: number; expiresAt: string};
  usualAddresses: {email: string; address: string; expiresAt: string};
  lastSyncs: {orgId: string; userId: string; at: string};
};
