import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Calls `useDirectory` with a new empty directory, which is removed afterwards. */
export async function withTemporaryDirectory<Result>(
  useDirectory: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'pehchaan-'));
  try {
    return await useDirectory(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
