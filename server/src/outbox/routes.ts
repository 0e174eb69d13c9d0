import {submissionSchema} from '@draybook/domain';
import {savePing} from '../deliveries/pings';
import type {Routes} from '../http/Routes';
import {applyCommand} from './applyCommand';

export const outboxRoutes: Routes = async (server, services) => {
  server.post(
    '/outbox',
    {
      schema: {
        summary: 'Apply one command, or store one location ping. Sending its id again is harmless',
        body: submissionSchema,
      },
    },
    ({caller, body}) =>
      body.entity === 'locationPing'
        ? savePing(services, caller, body)
        : applyCommand(services, caller, body),
  );
};
