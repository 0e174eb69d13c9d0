import type {Membership, Profile} from '@draybook/domain';
import {jwtDecode} from 'jwt-decode';

type AddedIn2 = 'decimals' | 'currencySymbol';
type Listed = Omit<Membership, AddedIn2> & Partial<Pick<Membership, AddedIn2>>;

/** What a token says. One that 1.0 issued is still in use after an update, until there is signal. */
export function profileOf(accessToken: string): Profile {
  const {sub, name, orgs} = jwtDecode<Omit<Profile, 'orgs'> & {orgs: Listed[]}>(accessToken);
  return {
    sub,
    name,
    orgs: orgs.map(org => ({
      ...org,
      timeZone: knownZoneOf(org.timeZone),
      decimals: org.decimals ?? 2,
      currencySymbol: org.currencySymbol ?? phonesSymbolOf(org.currency),
    })),
  };
}

/** An older phone lacks newer zones, such as Europe/Kyiv. Its own is where the person works. */
function knownZoneOf(timeZone: string): string {
  try {
    new Intl.DateTimeFormat('en', {timeZone});
    return timeZone;
  } catch {
    return new Intl.DateTimeFormat().resolvedOptions().timeZone;
  }
}

function phonesSymbolOf(currency: string): string {
  const zero = new Intl.NumberFormat('en', {style: 'currency', currency}).format(0);
  return zero.replace(/\s*0(\.0+)?$/, '');
}
