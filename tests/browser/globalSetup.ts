import {startPreview} from '../../dev/preview/startPreview';
import {startScratchDemo} from '../../dev/scratchDemo';

/** Specs find the addresses in `SERVER_URL` and `PREVIEW_URL`. The second is their `baseURL`. */
export default async function globalSetup() {
  const demo = await startScratchDemo('browser');
  try {
    const preview = await startPreview({serverUrl: demo.url, port: 0, followsEdits: false});
    process.env.SERVER_URL = demo.url;
    process.env.PREVIEW_URL = preview.url;
    return async () => {
      await preview.close();
      await demo.close();
    };
  } catch (error) {
    await demo.close();
    throw error;
  }
}
