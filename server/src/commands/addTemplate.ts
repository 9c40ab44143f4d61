import path from 'node:path';

import { readDatabaseUrl, readMediaDirectory } from '../config.js';
import { withDatabase } from '../database/connection.js';
import { addTemplate } from '../modules/templates/addTemplate.js';
import { parseAddTemplateArguments } from '../modules/templates/addTemplateOptions.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  const options = parseAddTemplateArguments(process.argv.slice(2));
  // npm runs scripts in the package's directory and passes the caller's as INIT_CWD.
  const filePath = path.resolve(process.env.INIT_CWD ?? '.', options.filePath);
  const mediaDirectory = readMediaDirectory();
  const id = await withDatabase(readDatabaseUrl(), database =>
    addTemplate(database, mediaDirectory, { ...options, filePath }),
  );
  console.log(`Added template ${id}`);
});
