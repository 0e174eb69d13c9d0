/** Just enough of a browser for the hosted pages: cookies, and a form's hidden token. */
export function newBrowser(serverUrl = process.env.TEST_SERVER_URL, headers = {}) {
  const cookies = new Map();

  async function visit(path, init = {}) {
    const cookie = [...cookies.values()].join('; ');
    const response = await fetch(new URL(path, serverUrl), {
      ...init,
      headers: {cookie, ...headers, ...init.headers},
      redirect: 'manual',
    });
    for (const line of response.headers.getSetCookie()) {
      cookies.set(line.split('=')[0], line.split(';')[0]);
    }
    const html = await response.text();
    return {
      status: response.status,
      location: response.headers.get('location'),
      html,
      link: /id="link">([^<]+)/.exec(html)?.[1],
    };
  }

  /** Returns the way to send the form, which a reload or a double tap does twice. */
  async function fillIn(path, fields = {}) {
    const _csrf = /name="_csrf" value="([^"]+)"/.exec((await visit('/sign-in')).html)[1];
    return () => visit(path, {method: 'POST', body: new URLSearchParams({...fields, _csrf})});
  }

  return {visit, fillIn, submit: async (path, fields = {}) => (await fillIn(path, fields))()};
}

export function newAccount() {
  return {email: `${crypto.randomUUID()}@example.com`, password: 'a long password'};
}

export const companyForm = {
  company: 'Acme Drinks',
  country: 'ES',
  currency: 'EUR',
  timeZone: 'Europe/Madrid',
  name: 'Founder',
};

/** Creates a company on the hosted pages, and stays signed in as its administrator. */
export async function newAdministrator(
  serverUrl = process.env.TEST_SERVER_URL,
  account = newAccount(),
) {
  const browser = newBrowser(serverUrl);
  const {location} = await browser.submit('/companies/new', {...companyForm, ...account});
  return administratorIn(browser, account, location);
}

/** What an administrator does on the hosted pages, in a browser where they are signed in. */
export function administratorIn(browser, account, peoplePage) {
  const company = peoplePage.replace('/people', '');

  async function pathOf({email}) {
    const {html} = await browser.visit(peoplePage);
    return /action="([^"]+)"/.exec(html.slice(html.indexOf(email)))[1];
  }

  return {
    ...browser,
    account,
    company,
    peoplePage,
    pathOf,
    invites: async (name = 'Newcomer', role = 'keeper') =>
      (await browser.submit(`${company}/invites`, {name, role})).link,
    changes: async (person, fields) => browser.submit(await pathOf(person), fields),
    resets: async person => browser.submit(`${await pathOf(person)}/reset`),
  };
}
