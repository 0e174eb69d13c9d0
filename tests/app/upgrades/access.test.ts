import {newBrowser} from '../../support/browser';
import {upgradedFrom} from '../../support/release';

const owner = {
  email: 'manager-99253d89-41a5-46c9-aad6-4036c17df3d7@example.com',
  password: 'draybook-demo',
};

test("the owner of a company that 1.0 made signs in, and is asked for the company's country", async () => {
  const {manager} = await upgradedFrom('1.0');
  const browser = newBrowser(manager.serverUrl);
  await browser.submit('/sign-in', owner);

  const {html} = await browser.visit(`/companies/${manager.login.orgId}/people`);

  expect(html).toContain('The company has no country yet');
});
