import {roles} from '@draybook/domain';
import {TEST_PASSWORD, type Person} from '../logins';

/** The newcomer manages a company with nothing in it. */
export const demoLogins = [...roles, 'newcomer'] as const;

export function demoPerson(login: string): Person {
  return {
    name: `Demo ${login.charAt(0).toUpperCase()}${login.slice(1)}`,
    email: `${login}@example.com`,
  };
}

export function describeLogins(): string {
  const addresses = demoLogins.map(login => `  ${demoPerson(login).email}`);
  return [`Test logins, all with the password "${TEST_PASSWORD}":`, ...addresses, ''].join('\n');
}
