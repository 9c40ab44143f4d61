import { writeFile } from 'node:fs/promises';

import { BUNDLED_DEFAULTS } from '../modules/rates/bundledDefaults.js';
import { runCommand } from './runCommand.js';

await runCommand(async () => {
  for (const { filePath, records } of BUNDLED_DEFAULTS) {
    await writeFile(filePath, `${JSON.stringify(records, null, 2)}\n`);
    console.log(`Wrote ${filePath}`);
  }
});
