import {APP_REDIRECT} from './accounts/authorization';
import {buildServer} from './buildServer';
import {connect} from './database/connect';
import {migrate} from './database/migrate';
import {smsGateway} from './deliveries/smsGateway';
import {startHousekeeping} from './housekeeping';
import {productionLog} from './http/log';
import type {Services} from './services';
import {gatewayIn, readSettings} from './settings';

async function main(): Promise<void> {
  const settings = readSettings(process.env);
  const gateway = gatewayIn(settings);
  const services: Services = {
    db: connect(settings.DATABASE_URL),
    clock: () => new Date(),
    sendText: gateway && smsGateway(gateway),
    policy: {
      secret: settings.SECRET,
      publicUrl: new URL(settings.PUBLIC_URL).origin,
      isSignUpOpen: settings.OPEN_SIGN_UP,
      allowsRedirect: uri => uri === APP_REDIRECT,
      requestsPerMinute: settings.REQUESTS_PER_MINUTE,
      textsPerHour: {
        number: settings.SMS_PER_NUMBER_PER_HOUR,
        company: settings.SMS_PER_COMPANY_PER_HOUR,
      },
    },
  };
  await migrate(services.db);

  const server = await buildServer(services, {
    logger: productionLog,
    trustProxy: settings.TRUSTED_PROXIES,
  });
  const stopHousekeeping = startHousekeeping(services, server.log);
  server.addHook('onClose', async () => {
    stopHousekeeping();
    await services.db.destroy();
  });
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());
  await server.listen({host: settings.HOST, port: settings.PORT});
}

main().catch((error: Error) => {
  console.error(`Draybook can't start.\n${error.message}`);
  process.exit(1);
});
