import {managers, mustHaveRole} from '@draybook/domain';
import {openPeriod} from '../http/download';
import type {Routes} from '../http/Routes';
import {sendExport} from './sendExport';

const schema = {
  summary: "The company's data as a ZIP of CSV files, with all its documents or a period's",
  querystring: openPeriod,
};

export const exportRoutes: Routes = async (server, services) => {
  server.get('/export', {schema, exposeHeadRoute: false}, async ({caller, query}, reply) => {
    mustHaveRole(caller.role, managers);
    return sendExport(services, caller, query, reply);
  });
};
