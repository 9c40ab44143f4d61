import { SMALL_DATASET, insertDataset } from './dataset.js';
import { startTestMessages } from './messages.js';
import type { SampleServer } from './sampleRequests.js';
import { startTestServer, type TestServer } from './testServer.js';

/** Starts a test server on which every sample request succeeds. */
export async function startSampleServer(): Promise<TestServer & SampleServer> {
  const { environment, getLatestCode } = await startTestMessages();
  const server = await startTestServer(environment);
  await insertDataset(server.seedContext, SMALL_DATASET);
  return {
    ...server,
    mediaDirectory: server.seedContext.mediaDirectory,
    getLatestCode,
  };
}
