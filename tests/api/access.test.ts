import {DAY_MS, entities, roles} from '@draybook/domain';
import {decodeJwt} from 'jose';
import {subscribe, unsubscribe} from 'node:diagnostics_channel';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';
import {startDevServer} from '../../dev/devServer';
import {sceneOf, sendExample} from '../../dev/examples';
import {issueAccessToken} from '../../server/src/accounts/accessTokens';
import {changeMember} from '../../server/src/accounts/members';
import {buildServer} from '../../server/src/buildServer';
import {newAdministrator} from '../support/browser';
import {emptyCompany} from '../support/company';
import {unzipped} from '../support/downloads';
import {newTrade} from '../support/trade';
import {
  accessTable,
  administratorRoutes,
  commandRoles,
  historyRoles,
  managerPages,
  publicRoutes,
} from './accessTable';

const pages = [...administratorRoutes, ...managerPages];

let server, scene, otherCompany, outsiders;

async function outsidersOf({manager, orgId, hire}, {services}) {
  const leaver = await hire('manager');
  await changeMember(services.db, orgId, {id: leaver.userId, active: false});
  const session = {id: decodeJwt(manager.login.accessToken).sid, userId: manager.userId};
  const tokenFrom = changed => issueAccessToken({...services, ...changed}, session);
  return {
    otherCompany: otherCompany.manager.login.accessToken,
    deactivated: leaver.login.accessToken,
    noToken: '',
    expired: await tokenFrom({clock: () => new Date(Date.now() - DAY_MS)}),
    wronglySigned: await tokenFrom({policy: {secret: 'another secret'}}),
  };
}

beforeAll(async () => {
  server = await startDevServer({databaseUrl: process.env.TEST_DATABASE_URL});
  const company = await newTrade({serverUrl: server.url});
  await company.manager.send('warehouse', {name: 'East depot', type: 'fixed'});
  scene = await sceneOf(company);
  for (const [entity, [role]] of commandRoles.filter(([name]) => entities.includes(name))) {
    await sendExample(entity, scene, scene[role]);
  }
  otherCompany = await emptyCompany({serverUrl: server.url});
  outsiders = await outsidersOf(company, server);
});

afterAll(() => server.close());

async function textOf(response) {
  if (response.headers.get('content-type') !== 'application/zip') return response.text();
  const {files} = unzipped(Buffer.from(await response.arrayBuffer()));
  return Buffer.concat(Object.values(files)).toString();
}

async function send(route, {params = {}, query, body, headers}, callerHeaders) {
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(/:(\w+)/g, (_, name) => params[name]);
  const response = await fetch(`${server.url}${path}?${new URLSearchParams(query)}`, {
    method,
    body,
    headers: {...callerHeaders, ...headers},
  });
  return {status: response.status, text: await textOf(response)};
}

function companyVersion() {
  return server.services.db
    .selectFrom('orgs')
    .select('version')
    .where('id', '=', scene.orgId)
    .execute();
}

describe.each(accessTable)('$name', ({route, roles: allowed, request, othersGet}) => {
  test('works for its roles and for no other', async () => {
    const statuses = {};
    for (const role of roles) {
      const parts = await request(scene, scene[allowed.includes(role) ? role : allowed[0]]);
      statuses[role] = (await send(route, parts, scene[role].headers)).status;
    }

    expect(statuses).toEqual(
      Object.fromEntries(roles.map(role => [role, allowed.includes(role) ? 200 : othersGet])),
    );
  });

  test('is closed to anyone without a good token for the company', async () => {
    const parts = await request(scene, scene[allowed[0]]);
    const statuses = {};
    for (const [who, token] of Object.entries(outsiders)) {
      const authorization = token && {authorization: `Bearer ${token}`};
      statuses[who] = (
        await send(route, parts, {'x-org-id': scene.orgId, ...authorization})
      ).status;
    }

    expect(statuses).toEqual({
      otherCompany: 403,
      deactivated: 403,
      noToken: 401,
      expired: 401,
      wronglySigned: 401,
    });
  });

  test('tells and changes nothing when another company sends it with our ids', async () => {
    const parts = await request(scene, scene[allowed[0]]);
    const before = await companyVersion();

    const {status, text} = await send(route, parts, otherCompany[allowed[0]].headers);

    const ours = [
      scene.customerId,
      scene.supplierId,
      scene.lager,
      scene.manager.userId,
      'Corner Pantry',
      'Lager',
      '\ufffd',
    ];
    expect(status).toBeLessThan(500);
    expect(ours.filter(secret => text.includes(secret))).toEqual([]);
    expect(await companyVersion()).toEqual(before);
  });
});

test.each(roles)("a %s's phone gets no row of a table that the role may not read", async role => {
  const books = await scene[role].books();

  const closed = historyRoles.filter(([, allowed]) => !allowed.includes(role));
  expect(closed.flatMap(([table]) => Object.values(books[table]))).toEqual([]);
});

test.each(pages)("%s is closed to another company's administrator", async route => {
  const {visit, submit} = await newAdministrator(server.url);
  const [method, pattern] = route.split(' ');
  const path = pattern.replace(':orgId', scene.orgId).replace(':id', scene.keeper.userId);

  const answer = await (method === 'GET'
    ? visit(path)
    : submit(path, {name: 'Spy', role: 'manager'}));

  expect(answer.status).toBe(403);
});

test('the table lists every command', () => {
  expect(commandRoles.map(([entity]) => entity).sort()).toEqual(
    [...entities, 'locationPing'].sort(),
  );
});

async function shippedRoutes() {
  const routes = [];
  const listen = ({fastify}) =>
    fastify.addHook('onRoute', ({method, url}) =>
      routes.push(...[method].flat().map(each => `${each} ${url}`)),
    );
  subscribe('fastify.initialization', listen);
  await buildServer(server.services);
  unsubscribe('fastify.initialization', listen);
  return routes.filter(route => !route.startsWith('HEAD'));
}

test('the table lists every route', async () => {
  const listed = [...accessTable.map(row => row.route), ...publicRoutes, ...pages];

  expect(new Set(await shippedRoutes())).toEqual(new Set(listed));
});
