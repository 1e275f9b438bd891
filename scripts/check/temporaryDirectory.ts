import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Passes `operation` a new directory outside the work tree, and deletes it afterwards. */
export async function runWithTemporaryDirectory(
  operation: (directory: string) => Promise<void>,
): Promise<void> {
  const directory = await mkdtemp(join(tmpdir(), 'mynah-check-'));
  try {
    await operation(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
