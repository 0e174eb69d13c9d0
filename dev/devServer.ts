import cors from '@fastify/cors';
import type {AddressInfo} from 'node:net';
import {APP_REDIRECT} from '../server/src/accounts/authorization';
import {buildServer} from '../server/src/buildServer';
import {connect} from '../server/src/database/connect';
import {migrate} from '../server/src/database/migrate';
import type {Clock, Policy, Services} from '../server/src/services';
import {createDatabaseIfMissing} from './database';
import {seedDemoOnce} from './demo/seed';
import {devRoutes} from './devRoutes';
import {createSmsRecorder, type SmsRecorder} from './smsRecorder';

export type DevServerOptions = {
  databaseUrl: string;
  host?: string;
  port?: number;
  withDemo?: boolean;
  logLevel?: 'error' | 'silent';
  clock?: Clock;
  policy?: Partial<Policy>;
};

export type DevServer = {
  url: string;
  services: Services;
  texts: SmsRecorder['texts'];
  close(): Promise<void>;
};

export const DEV_SECRET = 'a secret for development, which protects nothing';

/** The preview runs on this machine, on any port. */
const LOOPBACK = /^http:\/\/(127\.0\.0\.1|localhost):\d+(\/|$)/;

/** The demo is made over HTTP. Doing that on a spare port keeps `/health` silent until it is done. */
async function seedThroughOwnServer(databaseUrl: string): Promise<void> {
  const clock = {now: new Date()};
  const server = await startDevServer({databaseUrl, clock: () => clock.now});
  await seedDemoOnce(server, clock).finally(server.close);
}

/** The real server with stand-ins handed in, and the dev routes beside its own. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const {databaseUrl, host = '127.0.0.1', port = 0} = options;
  if (options.withDemo) await seedThroughOwnServer(databaseUrl);
  await createDatabaseIfMissing(databaseUrl);
  const {sendText, texts} = createSmsRecorder();
  const services: Services = {
    db: connect(databaseUrl),
    clock: options.clock ?? ((): Date => new Date()),
    sendText,
    policy: {
      secret: DEV_SECRET,
      publicUrl: '',
      isSignUpOpen: true,
      allowsRedirect: uri => uri === APP_REDIRECT || LOOPBACK.test(uri),
      requestsPerMinute: 1_000_000,
      textsPerHour: {number: 1_000_000, company: 1_000_000},
      ...options.policy,
    },
  };
  await migrate(services.db);

  const server = await buildServer(services, {logger: {level: options.logLevel ?? 'error'}});
  await server.register(cors, {origin: LOOPBACK, methods: ['GET', 'POST', 'PUT'], maxAge: 600});
  // Added last, the plugin's hook comes after the token check, and so misses a 401.
  server.addHook('onError', async ({headers: {origin = ''}}, reply) => {
    if (LOOPBACK.test(origin)) void reply.header('access-control-allow-origin', origin);
  });
  await server.register(devRoutes, services);
  server.get('/dev/texts', {schema: {hide: true}}, async () => texts);
  server.addHook('onClose', () => services.db.destroy());
  await server.listen({host, port});

  const bound = server.server.address() as AddressInfo;
  const url = `http://${host === '0.0.0.0' ? '127.0.0.1' : host}:${bound.port}`;
  services.policy.publicUrl = url;
  return {url, services, texts, close: () => server.close()};
}
