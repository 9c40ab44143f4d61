import path from 'node:path';
import cors from 'cors';
import express from 'express';

import { createApp } from '../src/app.js';
import { runCommand } from '../src/commands/runCommand.js';
import { readConfig, type Config } from '../src/config.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { createDependencies } from '../src/dependencies.js';
import { SERVER_DIRECTORY } from '../src/paths.js';
import { runSeeders } from '../src/seed/runSeeders.js';
import { startServer, stopOnSignal } from '../src/server.js';
import { createMessageLog } from './messageLog.js';
import { startMessageReceivers } from './messageReceivers.js';
import { seedSampleFunds } from './sampleFunds.js';

const DEFAULT_PORT = '3000';

function readDevelopmentConfig(receiverEnvironment: NodeJS.ProcessEnv): Config {
  return readConfig({
    PORT: DEFAULT_PORT,
    // /dev/messages shows sign-in codes, so only this machine may connect.
    HOST: '127.0.0.1',
    PUBLIC_URL: `http://localhost:${process.env.PORT ?? DEFAULT_PORT}`,
    AUTH_SECRET: 'development-secret-with-32-characters',
    MEDIA_DIRECTORY: path.join(SERVER_DIRECTORY, '.data', 'media'),
    MAIL_FROM: 'Pehchaan <no-reply@pehchaan.test>',
    LOG_LEVEL: 'warn',
    ...receiverEnvironment,
    ...process.env,
  });
}

/** SEEDERS is `none` or a comma-separated list of names. Every seeder runs when it is not set. */
function readSeederNames(): string[] | undefined {
  const names = process.env.SEEDERS;
  if (!names) {
    return undefined;
  }
  return names === 'none' ? [] : names.split(',');
}

await runCommand(async () => {
  const messageLog = createMessageLog(({ recipient, code }) =>
    console.log(`Sign-in code for ${recipient}: ${code}`),
  );
  const receivers = await startMessageReceivers(messageLog);
  const config = readDevelopmentConfig(receivers.environment);

  const migrationNames = await migrateDatabase(config.DATABASE_URL);
  console.log(`Applied ${migrationNames.length} migrations`);
  const dependencies = createDependencies(config);
  await runSeeders(
    dependencies.database,
    config.MEDIA_DIRECTORY,
    readSeederNames(),
  );
  await seedSampleFunds(dependencies.database);

  const app = express()
    .use(cors({ exposedHeaders: ['ETag', 'Retry-After'], maxAge: 600 }))
    .get('/dev/messages', (_request, response) => {
      response
        .set('Cache-Control', 'no-store')
        .json({ items: messageLog.listMessages() });
    })
    .use(createApp(dependencies));
  const server = await startServer(dependencies, app);
  stopOnSignal(dependencies, async () => {
    await server.stop();
    await receivers.stop();
  });
  console.log(`Server listening at ${config.PUBLIC_URL}`);
});
