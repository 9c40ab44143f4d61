import { existsSync } from 'node:fs';
import path from 'node:path';

const executableNames = ['chromium', 'chromium-browser', 'google-chrome'];

/** The path in CHROMIUM_PATH, or else the first Chromium on PATH. */
export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    executableNames
      .flatMap(name => directories.map(directory => path.join(directory, name)))
      .find(candidate => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      'Chromium is missing: put chromium on PATH or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}
