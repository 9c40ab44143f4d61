import { randomUUID } from 'node:crypto';
import { mkdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';

export async function hasFile(filePath: string): Promise<boolean> {
  const stats = await stat(filePath).catch(() => null);
  return stats?.isFile() ?? false;
}

/** Creates the parent directories and renames a temporary file, so no reader sees a partial file. */
export async function writeFileAtomically(
  filePath: string,
  bytes: Buffer | string,
): Promise<void> {
  const directory = path.dirname(filePath);
  const temporaryPath = path.join(directory, `.${randomUUID()}.tmp`);
  await mkdir(directory, { recursive: true });
  try {
    await writeFile(temporaryPath, bytes);
    await rename(temporaryPath, filePath);
  } catch (error) {
    await rm(temporaryPath, { force: true });
    throw error;
  }
}
