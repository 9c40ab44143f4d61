import { createApp } from './app.js';
import { runCommand } from './commands/runCommand.js';
import { readConfig } from './config.js';
import { createDependencies } from './dependencies.js';
import { startServer, stopOnSignal } from './server.js';

await runCommand(async () => {
  const dependencies = createDependencies(readConfig());
  const server = await startServer(dependencies, createApp(dependencies));
  stopOnSignal(dependencies, server.stop);
  dependencies.logger.info({ port: server.port }, 'Listening');
});
