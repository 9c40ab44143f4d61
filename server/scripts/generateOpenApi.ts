import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { readConfig } from '../src/config.js';
import { createDependencies } from '../src/dependencies.js';
import { createOpenApiDocument } from '../src/http/openApi.js';
import { SERVER_DIRECTORY } from '../src/paths.js';
import { createRoutes } from '../src/routes.js';
import { createTestEnvironment } from '../test/support/environment.js';

// No handler runs, so the dependencies never connect to anything.
const routes = createRoutes(
  createDependencies(readConfig(createTestEnvironment())),
);
await writeFile(
  path.join(SERVER_DIRECTORY, 'openapi.json'),
  `${JSON.stringify(createOpenApiDocument(routes), null, 2)}\n`,
);
