import {field, MOST_HANDSHAKE_IDS, submissionSchema} from '@draybook/domain';
import {z} from 'zod';
import {savePing} from '../deliveries/pings';
import type {Routes} from '../http/Routes';
import {applyCommand} from './applyCommand';
import {handshake} from './handshake';

const submission = z.compile(submissionSchema);

export const outboxRoutes: Routes = async (server, services) => {
  server.post(
    '/outbox',
    {
      schema: {
        summary: 'Apply one command, or store one location ping. Sending its id again is harmless',
        body: submission,
      },
    },
    ({caller, body}) =>
      body.entity === 'locationPing'
        ? savePing(services, caller, body)
        : applyCommand(services, caller, body),
  );

  server.post(
    '/handshake',
    {
      schema: {
        summary: "The server's time, and which of these items it lacks, as after a restore",
        body: z.object({itemIds: z.array(field.id).max(MOST_HANDSHAKE_IDS)}),
      },
    },
    ({caller, body}) => handshake(services, caller.orgId, body.itemIds),
  );
};
