export const accounts = {
  account: 'Account',
  changeCompany: 'Change company',
  chooseCompany: 'Choose a company',
  expired: 'Please sign in again',
  expiredText: 'Your unsent work is safe on this phone, and goes out once you have.',
  lostCompany: 'You are no longer active in that company',
  lostCompanyText: 'Its administrator can let you back in. Your unsent work is kept.',
  noCompany: 'You aren’t active in any company',
  noCompanyText: 'Ask your administrator for access, then sign in again. Your unsent work is kept.',
  noServer: 'No Draybook server answers there. Check the address and your connection.',
  people: 'People and roles',
  peopleText: 'Invite your team, in the browser',
  server: 'Server address',
  serverHint: 'Your administrator has it. You can also paste your invite link.',
  signIn: 'Sign in',
  signInFailed: 'Signing in didn’t work. Check your connection and try again.',
  signInHint: 'Opens your company’s sign-in page',
  signOut: 'Sign out',
  signOutQuestion: 'Sign out of this phone?',
  signOutText: 'You will need a connection to sign in again.',
  signOutWithItems_one:
    '{{count, number}} item isn’t sent yet. It stays on this phone, and goes when you sign in again.',
  signOutWithItems_other:
    '{{count, number}} items aren’t sent yet. They stay on this phone, and go when you sign in again.',
  storageFailed: 'Your saved work can’t be read',
  storageFailedText:
    'Nothing has been changed. Try again, and restart the phone if this keeps happening.',
  tagline: 'Warehouse, routes and vans, with or without signal',
  workStaysWithCompany:
    'Unsent work stays with its company, and goes when you open that company again.',
  roles: {
    manager: 'Manager',
    keeper: 'Keeper',
    rep: 'Sales rep',
    driver: 'Driver',
  },
};
