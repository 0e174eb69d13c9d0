import {startBundledPreview, startPreview} from '../../dev/preview/startPreview';
import {startScratchDemo} from '../../dev/scratchDemo';

/**
 * Specs find the addresses in `SERVER_URL`, `PREVIEW_URL` and `APP_URL`. The preview loads each
 * module apart, as in `npm run dev`. Specs of the app use its bundle, which opens far sooner.
 */
export default async function globalSetup() {
  const seeding = startScratchDemo('browser');
  try {
    const [demo, bundle] = await Promise.all([seeding, startBundledPreview('production')]);
    const preview = await startPreview({serverUrl: demo.url, port: 0, followsEdits: false});
    process.env.SERVER_URL = demo.url;
    process.env.PREVIEW_URL = preview.url;
    process.env.APP_URL = `${bundle.url}/phone.html?server=${demo.url}`;
    return async () => {
      await Promise.all([preview.close(), bundle.close()]);
      await demo.close();
    };
  } catch (error) {
    await (await seeding).close();
    throw error;
  }
}
