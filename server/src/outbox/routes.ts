import {submissionSchema} from '@draybook/domain';
import type {Routes} from '../http/Routes';
import {applyCommand} from './applyCommand';

export const outboxRoutes: Routes = async (server, services) => {
  server.post(
    '/outbox',
    {
      schema: {
        summary: 'Apply one command. Sending its id again is harmless',
        body: submissionSchema,
      },
    },
    request => applyCommand(services, request.caller, request.body),
  );
};
