import { demoIdentifier } from './api/testLogin';
import { checkPrerequisites } from './prerequisites';
import {
  findFreePort,
  waitForUrl,
  type RunningProcess,
} from './processes/childProcess';
import { runScript } from './processes/runScript';
import {
  startApiServer,
  startMetro,
  startPreviewServer,
} from './processes/servers';
import { seedDemoAccount } from './seedDemoAccount';

const preferredPorts = {
  api: Number(process.env.PORT ?? 3000),
  metro: 8081,
  preview: 5173,
};

const processes: RunningProcess[] = [];
let isStopping = false;

async function stopProcesses(): Promise<void> {
  isStopping = true;
  await Promise.all(processes.map(child => child.stop()));
}

async function waitUntilReady(
  child: RunningProcess,
  url: string,
): Promise<void> {
  processes.push(child);
  await waitForUrl(child, url);
}

async function choosePort(name: keyof typeof preferredPorts): Promise<number> {
  const port = await findFreePort(preferredPorts[name]);
  if (port !== preferredPorts[name]) {
    console.log(
      `Port ${preferredPorts[name]} is in use, so ${name} uses port ${port}.`,
    );
  }
  return port;
}

async function startProcesses(): Promise<void> {
  const apiPort = await choosePort('api');
  const localApiUrl = `http://127.0.0.1:${apiPort}`;
  const apiUrl = process.env.PUBLIC_URL ?? `http://localhost:${apiPort}`;
  console.log(
    'Starting the server. The first run renders the poster catalogue, which takes a few minutes.',
  );
  await waitUntilReady(
    startApiServer({ PORT: String(apiPort), PUBLIC_URL: apiUrl }),
    `${localApiUrl}/health`,
  );
  await seedDemoAccount(localApiUrl);

  const metroPort = await choosePort('metro');
  const previewPort = await choosePort('preview');
  const metroUrl = `http://localhost:${metroPort}`;
  const previewUrl = `http://127.0.0.1:${previewPort}`;
  await Promise.all([
    waitUntilReady(startMetro(metroPort, apiUrl), `${metroUrl}/status`),
    waitUntilReady(
      startPreviewServer('dev', previewPort, { VITE_API_BASE_URL: apiUrl }),
      previewUrl,
    ),
  ]);

  console.log(`
Pehchaan is running. Ctrl-C stops everything.

  Preview     ${previewUrl}
  Server      ${apiUrl}
  Metro       ${metroUrl}  (then \`npm run android\` or \`npm run ios\`)
  Demo login  ${demoIdentifier}  (the code appears here and beside the preview)
`);
}

runScript(async () => {
  await checkPrerequisites();
  for (const signal of ['SIGINT', 'SIGTERM'] as const) {
    process.on(signal, () => stopProcesses().then(() => process.exit(0)));
  }

  try {
    await startProcesses();
    const name = await Promise.race(
      processes.map(child => child.exitCode.then(() => child.name)),
    );
    throw new Error(`${name} exited, so the other processes were stopped.`);
  } catch (error) {
    if (!isStopping) {
      await stopProcesses();
      throw error;
    }
  }
});
