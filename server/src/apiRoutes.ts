import {requireCaller} from './accounts/caller';
import {noteSyncs} from './accounts/lastSyncs';
import {appErrorRoutes} from './appErrorRoutes';
import {approvalRoutes} from './approvals/routes';
import {deliveryRoutes} from './deliveries/routes';
import {exportRoutes} from './export/routes';
import {historyRoutes} from './history/routes';
import {mustShareFormat} from './http/appFormat';
import type {Routes} from './http/Routes';
import {importRoutes} from './imports/routes';
import {outboxRoutes} from './outbox/routes';
import {paperRoutes} from './papers/routes';
import {photoRoutes} from './photos/routes';
import {purchasingRoutes} from './purchasing/routes';
import {reportRoutes} from './reports/routes';
import {stockRoutes} from './stock/routes';
import {syncRoutes} from './sync/routes';

const areas: Routes[] = [
  syncRoutes,
  outboxRoutes,
  historyRoutes,
  photoRoutes,
  stockRoutes,
  purchasingRoutes,
  deliveryRoutes,
  approvalRoutes,
  importRoutes,
  reportRoutes,
  paperRoutes,
  exportRoutes,
  appErrorRoutes,
];

/** Every route that needs a signed-in member of a company. */
export const apiRoutes: Routes = async (server, services) => {
  requireCaller(server, services);
  server.addHook('onRequest', mustShareFormat);
  noteSyncs(server, services);
  for (const routes of areas) await server.register(routes, services);
};
