import {appErrorSchema} from '@draybook/domain';
import type {Routes} from './http/Routes';

export const appErrorRoutes: Routes = async server => {
  server.post(
    '/app-errors',
    {
      config: {rateLimit: {max: 20, timeWindow: '1 minute'}},
      schema: {
        summary: "Put an unexpected error of the app in the server's log",
        body: appErrorSchema,
      },
    },
    async ({body, log}) => {
      log.warn({appError: body}, 'The app ran into a fault');
      return {};
    },
  );
};
