import { findFreePort, waitForUrl } from '../../../dev/processes/childProcess';
import {
  buildPreview,
  startPreviewServer,
} from '../../../dev/processes/servers';
import { startTemporaryServer } from '../temporaryServer';

type Teardown = () => Promise<void>;

async function setUpPreview(): Promise<Teardown> {
  await buildPreview();
  const port = await findFreePort();
  const preview = startPreviewServer('preview', port);
  process.env.PREVIEW_URL = `http://127.0.0.1:${port}`;
  await waitForUrl(preview, process.env.PREVIEW_URL);
  return preview.stop;
}

/**
 * Starts the production preview, unless PREVIEW_URL names a running one, and the API server.
 * Workers receive the addresses through the environment.
 */
export default async function setUpServers(): Promise<Teardown> {
  const stopPreview = process.env.PREVIEW_URL
    ? undefined
    : await setUpPreview();
  const server = await startTemporaryServer();
  process.env.TEST_API_URL = server.apiUrl;
  process.env.TEST_DATABASE_URL = server.databaseUrl;

  return async () => {
    await Promise.all([stopPreview?.(), server.stop()]);
  };
}
