import {createScratchDatabase} from './database';
import {startDevServer} from './devServer';

export type ScratchDemo = {url: string; close(): Promise<void>};

/** The demo company on a server of its own, in a database that `close` drops. */
export async function startScratchDemo(prefix: string): Promise<ScratchDemo> {
  const database = await createScratchDatabase(prefix);
  try {
    const server = await startDevServer({
      databaseUrl: database.url,
      host: '127.0.0.1',
      port: 0,
      withDemo: true,
    });
    return {
      url: server.url,
      async close() {
        await server.close();
        await database.drop();
      },
    };
  } catch (error) {
    await database.drop();
    throw error;
  }
}
