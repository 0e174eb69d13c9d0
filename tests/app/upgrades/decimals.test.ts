import {jwtDecode} from 'jwt-decode';
import {upgradedFrom} from '../../support/release';

test('a company that 1.0 made keeps two decimals', async () => {
  const {manager} = await upgradedFrom('1.0');

  expect(jwtDecode(manager.login.accessToken).orgs).toMatchObject([{decimals: 2}]);
});
